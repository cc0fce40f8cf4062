export * from './score';
export * from './summariseMonth';
export * from './tips';
