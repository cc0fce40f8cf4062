export * from './LevelFilter';
export * from './MenuSheet';
export * from './MonthPicker';
export * from './ProductRow';
export * from './SearchField';
export * from './SwipeToDelete';
export * from './useSelection';
