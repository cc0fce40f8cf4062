export { usePremium } from './usePremium';
