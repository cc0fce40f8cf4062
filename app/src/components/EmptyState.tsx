import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  /** The next step. */
  children?: ReactNode;
}

/** A centred message that fills the room it is given: nothing here yet, nothing found, or a failure. */
export function EmptyState({ icon, tone = 'selected', title, body, children }: Props) {
  return (
    <Column style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      {body !== undefined && (
        <Text color="muted" centered style={styles.narrow}>
          {body}
        </Text>
      )}
      {children && <Column style={[styles.narrow, styles.actions]}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.screen },
  narrow: { width: '100%', maxWidth: 330 },
  actions: { marginTop: SPACE.gap },
});
