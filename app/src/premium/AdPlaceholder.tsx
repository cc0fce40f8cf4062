import { useTranslation } from 'react-i18next';
import { Button, Column, Inline, Text } from '../components';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { usePremium } from './usePremium';

/** Where an ad goes, for free users. It takes no props, so no scan or profile can reach whatever fills it. */
export function AdPlaceholder() {
  const { t } = useTranslation('premium');
  const styles = useStyles();
  const { isPremium, requirePremium } = usePremium();
  if (isPremium) return null;
  return (
    <Inline testID="ad" style={styles.ad}>
      <Column grow>
        <Text variant="caps" color="muted">
          {t('ad.label')}
        </Text>
      </Column>
      <Button kind="plain" label={t('ad.remove')} onPress={requirePremium} />
    </Inline>
  );
}

const useStyles = themedStyles(({ outline }) => ({
  ad: {
    paddingLeft: SPACE.section,
    paddingVertical: SPACE.tight,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: outline,
    borderRadius: RADIUS.row,
  },
}));
