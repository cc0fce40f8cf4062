import { useStoreQuery } from '../../../hooks/data';

/** One product's purchases, newest first. */
export const useProductEntries = (productKey: string, enabled: boolean) =>
  useStoreQuery(['purchasesOf', productKey], ['journal', 'products'], ({ journal }) => journal.ofProduct(productKey), {
    enabled,
  });
