import { StyleSheet, View } from 'react-native';
import { usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'neutral', size = 42, round }: Props) {
  const { tint, text } = usePalette().tones[tone];
  const shape = { width: size, height: size, borderRadius: size / (round ? 2 : 3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint, borderColor: text }]}>
      <Icon name={icon} size={size * 0.48} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 } });
