export * from './csv';
export * from './cupboard';
export * from './days';
export * from './edits';
export * from './entry';
export * from './search';
export * from './shops';
export * from './sums';
