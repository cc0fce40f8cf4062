import { alternativesSchema } from '@scanner/core/api';
import { categoryOf } from '@scanner/core/model';
import { assess } from '@scanner/core/verdict';
import { useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useAccount, useFamily } from '../../hooks/data';
import type { Check } from '../../navigation/types';
import { valueOrThrow } from '../../services/api';

export function useAlternatives({ productKey, memberIds }: Check) {
  const account = useAccount();
  const family = useFamily();

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['alternatives', productKey, memberIds],
    gcTime: 0,
    structuralSharing: false,
    async queryFn() {
      // The server chooses by its own copy of the profiles.
      valueOrThrow(await account.sync.now());
      const members = memberIds.filter((id) => family.profiles.some((profile) => profile.id === id));
      const query = {
        productKey,
        category: categoryOf(await account.products.get(productKey)),
        members: members.join(',') || undefined,
        country: getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0],
      };
      const reply = await account.api.request({ path: '/alternatives', query, reply: alternativesSchema });
      const { products, searchFailed } = valueOrThrow(reply);
      return { products: await account.products.remember(products), searchFailed };
    },
  });

  // This device may know more than the server did, such as an allergy whose save is in dispute.
  const alternatives = data?.products.flatMap((product) => {
    const assessment = assess(product, family, memberIds);
    return assessment && assessment.level !== 'conflict' ? [{ product, assessment }] : [];
  });
  return { alternatives, searchFailed: data?.searchFailed, error, isFetching, refetch };
}
