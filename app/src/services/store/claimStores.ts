import type { Platform } from './platform';

/** A phone runs one copy of the app. */
export const claimStores: Platform['claimStores'] = () => Promise.resolve();
