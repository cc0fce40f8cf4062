export * from './metrics';
export * from './palettes';
export * from './scaleText';
export * from './typefaces';
export * from './usePalette';
