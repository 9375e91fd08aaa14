import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, tones } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: tones.blue.ink },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
});
