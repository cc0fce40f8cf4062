export * from './metrics';
export * from './palettes';
export * from './typefaces';
export * from './usePalette';
