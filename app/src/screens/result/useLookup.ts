import type { Category } from '@scanner/core/model';
import { useQuery } from '@tanstack/react-query';
import { useAccount, useOnline } from '../../hooks/data';
import { useLanguage } from '../../i18n';

/** Asks for a product afresh each time that its Result opens, and again when the connection comes or goes. */
export function useLookup(productKey: string, category?: Category) {
  const { products } = useAccount();
  const language = useLanguage();
  const online = useOnline();
  return useQuery({
    queryKey: ['lookup', productKey, online],
    queryFn: () => products.lookUp(productKey, { language, category }),
    gcTime: 0,
  });
}
