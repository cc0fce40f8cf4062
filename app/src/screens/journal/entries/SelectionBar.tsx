import { useTranslation } from 'react-i18next';
import { Column, Icon, IconButton, Inline, Text, Touchable, useBottomClearance } from '../../../components';
import type { PurchaseRow } from '../../../services/account';
import { RADIUS, SPACE, themedStyles } from '../../../theme';
import { useEntryActions } from './useEntryActions';

/** What a list must leave free at its foot for the bar. */
export const SELECTION_BAR_ROOM = 120;

export function SelectionBar({ chosen, onDone }: { chosen: readonly PurchaseRow[]; onDone: () => void }) {
  const { t } = useTranslation(['journal', 'common']);
  const styles = useStyles();
  const clearance = useBottomClearance();
  const { edit, buyAgain, remove } = useEntryActions();
  const actions = [
    { icon: 'create-outline', label: t('common:edit'), act: edit, color: undefined },
    { icon: 'repeat', label: t('buyAgain'), act: buyAgain, color: undefined },
    { icon: 'trash-outline', label: t('common:delete'), act: remove, color: 'conflict' },
  ] as const;

  return (
    <Column gap={0} style={[styles.bar, { bottom: clearance + SPACE.gap }]}>
      <Inline style={styles.title}>
        <Column grow>
          <Text variant="label" aria-live="polite">
            {t('selection.count', { total: chosen.length })}
          </Text>
        </Column>
        <IconButton bare icon="close" label={t('selection.stop')} onPress={onDone} />
      </Inline>
      <Inline gap={0}>
        {actions.map(({ icon, label, act, color }) => (
          <Touchable
            key={icon}
            disabled={chosen.length === 0}
            style={styles.action}
            onPress={() => {
              onDone();
              void act(chosen);
            }}
          >
            <Icon name={icon} color={color} />
            <Text variant="label" color={color} centered>
              {label}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </Column>
  );
}

const useStyles = themedStyles(({ card, outline }) => ({
  bar: {
    position: 'absolute',
    left: 12,
    right: 12,
    paddingBottom: SPACE.gap,
    borderWidth: 1,
    borderColor: outline,
    borderRadius: RADIUS.card,
    backgroundColor: card,
  },
  title: { paddingLeft: SPACE.card, paddingRight: 4 },
  action: { flex: 1, alignItems: 'center', gap: 2 },
}));
