export * from './queryClient';
export * from './useAccount';
export * from './useKnownProduct';
export * from './useStoreQuery';
