import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = colors.muted,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
});

export function IconDisc({ name, tone = 'blue', size = 40 }: { name: IconName; tone?: Tone; size?: number }) {
  return (
    <View
      style={[styles.centre, styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <Icon name={name} size={size / 2} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.round },
});
