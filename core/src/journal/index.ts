export * from './cupboard';
export * from './days';
export * from './shops';
