import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { Text } from './text';

export function Badge({ label, tone = 'grey', solid }: { label: string; tone?: Tone; solid?: boolean }) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: solid ? ink : tint }]}>
      <Text variant="caption" numberOfLines={1} style={{ color: solid ? colors.onFill : ink }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.round },
});
