import { photoKey } from '@scanner/core/model';
import { useState } from 'react';
import { Screen, Waiting } from '../../components';
import { useAccount, useKnownProduct } from '../../hooks/data';
import type { ScreenProps } from '../../navigation/types';
import { TextReaderHost } from '../../services/textReader';
import { LabelEditor } from './LabelEditor';
import type { LabelFields } from './useLabelDraft';

export function LabelScreen({ navigation, route: { params } }: ScreenProps<'Label'>) {
  const account = useAccount();
  const [productKey] = useState(() => params.productKey ?? photoKey(account.newId()));
  const product = useKnownProduct(productKey);
  const { memberIds } = params;

  async function save(fields: LabelFields, allowLeaving: () => void) {
    await account.products.saveLabel(productKey, fields);
    const scanId = params.scanId ?? (await account.scans.add({ productKey, memberIds })).id;
    allowLeaving();
    // Returns to the Result that asked for the label, or else takes this screen's place.
    navigation.popTo('Result', { productKey, memberIds, scanId });
  }

  return (
    <>
      {product ? (
        <LabelEditor product={product} category={params.category} onSave={save} onBack={navigation.goBack} />
      ) : (
        <Screen onBack={navigation.goBack}>
          <Waiting />
        </Screen>
      )}
      <TextReaderHost />
    </>
  );
}
