import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Tag, Touchable } from '../../components';
import { toast } from '../../stores/toast';

export function BarcodeChip({ code }: { code: string }) {
  const { t } = useTranslation('result');
  return (
    <Touchable
      aria-label={t('copyCode', { code })}
      onPress={async () => (await setStringAsync(code)) && toast(t('copied'))}
    >
      <Tag icon="copy-outline" label={code} />
    </Touchable>
  );
}
