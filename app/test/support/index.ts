export { backUpAccount, ok, useServer, type Shopper } from '../../../server/test/support';
export * from './contents';
export * from './device';
export * from './disk';
export * from './household';
