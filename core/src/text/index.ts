export * from './foldText';
export * from './plainText';
