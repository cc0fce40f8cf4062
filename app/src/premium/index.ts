export { AdPlaceholder } from './AdPlaceholder';
export { usePremium } from './usePremium';
