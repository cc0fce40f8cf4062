import type { Profile } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CategoryPicker, Frosted, MemberPicker, Text } from '../../components';
import { chooseMembers, useChosenMemberIds, useScanChoices } from '../../stores/scanChoices';
import { toast } from '../../stores/toast';
import { RADIUS, SPACE } from '../../theme';

/** What is being scanned, and for whom. */
export function ScanChoicesBar({ profiles }: { profiles: readonly Profile[] }) {
  const { t } = useTranslation(['scan', 'common']);
  const category = useScanChoices((choices) => choices.category);
  const memberIds = useChosenMemberIds(profiles);
  return (
    <Frosted style={styles.bar}>
      <CategoryPicker scrolls value={category} onChange={(chosen) => useScanChoices.setState({ category: chosen })} />
      <Text variant="caps" style={styles.label}>
        {t('checkFor')}
      </Text>
      <MemberPicker
        scrolls
        label={t('checkFor')}
        profiles={profiles}
        value={memberIds}
        onChange={(ids) =>
          ids.length > 0 ? chooseMembers(profiles, ids) : toast(t('common:problem.members_required'))
        }
      />
    </Frosted>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.screen, paddingVertical: 8, borderRadius: RADIUS.card },
  label: { marginTop: SPACE.tight },
});
