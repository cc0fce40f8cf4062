import { useTranslation } from 'react-i18next';
import { Column, IconPoint } from '../../components';
import { SPACE } from '../../theme';

export function PhotoTips() {
  const { t } = useTranslation('label');
  return (
    <Column gap={SPACE.screen} style={{ paddingTop: SPACE.gap }}>
      <IconPoint icon="scan-outline" tone="action" title={t('tips.frameTitle')} body={t('tips.frameBody')} />
      <IconPoint icon="create-outline" tone="caution" title={t('tips.reviewTitle')} body={t('tips.reviewBody')} />
      <IconPoint icon="lock-closed-outline" tone="selected" title={t('tips.privacyTitle')} body={t('privacy')} />
    </Column>
  );
}
