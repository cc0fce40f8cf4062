import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

/** A labelled group of rows or fields. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column style={styles.section}>
      <Text variant="caps" color="muted" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.tight } });
