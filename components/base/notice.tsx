import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, tones, type Tone } from '@/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export const noticeLooks = {
  info: { tone: 'blue', icon: 'information-circle' },
  done: { tone: 'green', icon: 'checkmark-circle' },
  warning: { tone: 'orange', icon: 'warning' },
  failed: { tone: 'red', icon: 'alert-circle' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

export interface NoticeProps {
  message: string;
  kind?: keyof typeof noticeLooks;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Notice({ message, kind = 'info', icon, action, testID }: NoticeProps) {
  const look = noticeLooks[kind];
  const { ink, tint } = tones[look.tone];
  return (
    <View
      role={kind === 'failed' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon ?? look.icon} color={ink} />
      <Text variant="detail" tone={look.tone} style={styles.message}>
        {message}
      </Text>
      {action && <Button compact variant="quiet" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  message: { flex: 1, fontWeight: '500', paddingVertical: space.sm },
  action: { marginRight: -space.sm },
});
