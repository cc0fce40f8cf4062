import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Inline } from './Layout';
import { Text } from './Text';

/** One icon-led point of an explanation. */
export function IconPoint({ icon, tone, title, body }: { icon: IconName; tone: Tone; title: string; body: string }) {
  return (
    <Inline gap={SPACE.section} style={styles.point}>
      <IconTile icon={icon} tone={tone} />
      <Column grow gap={2}>
        <Text variant="label">{title}</Text>
        <Text color="muted">{body}</Text>
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });
