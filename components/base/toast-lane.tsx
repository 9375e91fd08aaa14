import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useToastAt, type Toast } from '@/contexts/overlays';
import { colors, radius, shadows, sizes, space, tones } from '@/theme';
import { Icon } from './icon';
import { Row } from './layout';
import { noticeLooks } from './notice';
import { Text } from './text';

function ToastBar({ kind, message }: Toast) {
  const { icon, tone } = noticeLooks[kind];
  return (
    <View style={styles.anchor}>
      <View style={styles.lane}>
        <Row role="alert" testID="toast" style={styles.toast}>
          <Icon name={icon} color={tones[tone].accent} />
          <Text variant="label" style={styles.text}>
            {message}
          </Text>
        </Row>
      </View>
    </View>
  );
}

/** Takes no room, and draws the toast over the end of what comes before it. `level` counts the open dialogs. */
export function ToastLane({ level = 0 }: { level?: number }) {
  const toast = useToastAt(level);
  return toast && <ToastBar {...toast} />;
}

/** Screens further down the stack stay mounted, and must not draw it too. */
export const ScreenToastLane = () => useIsFocused() && <ToastLane />;

const styles = StyleSheet.create({
  // Taps pass through, so that a toast never holds up the till.
  anchor: { pointerEvents: 'none' },
  lane: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.md, alignItems: 'center' },
  toast: {
    maxWidth: sizes.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.large,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  text: { flexShrink: 1, color: colors.onFill },
});
