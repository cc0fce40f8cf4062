import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Text, type IconName } from '../../components';
import { SPACE } from '../../theme';

interface Props {
  icon: IconName;
  title: string;
  intro: string;
  children: ReactNode;
}

/** The body of a first-run screen: an icon tile and a title over its content, centred while there is room. */
export function Introduction({ icon, title, intro, children }: Props) {
  return (
    <Column gap={SPACE.screen} style={styles.page}>
      <Column style={styles.head}>
        <IconTile icon={icon} tone="selected" size={64} />
        <Text variant="hero" role="heading" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {intro}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACE.screen },
  head: { alignItems: 'center' },
});
