export type { Change } from '../sync/changes';
export type { Topic } from '../sync/draft';
export type { CachedProduct } from '../sync/productCache';
export type { Account } from './account';
export type { ConflictChoice } from './family';
export type { NewPurchase, PurchaseRow } from './journal';
export type { RowPage } from './lists';
export type { ScanRow } from './scans';
export type { Problem, SyncStatus } from './snapshot';
