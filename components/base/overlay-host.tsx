import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useHostedOverlays, type Question, type Toast } from '@/contexts/overlays';
import { colors, radius, shadows, sizes, space, tones } from '@/theme';
import { common } from '@/utils/wording/common';
import { Button } from './button';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { noticeLooks } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_MS = { done: 3000, warning: 6000, failed: 8000 };

/** Draws what `confirm`, `choose` and `toast` ask for. */
export function OverlayHost() {
  const { question, toast } = useHostedOverlays();
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {question?.kind === 'confirm' && <ConfirmSheet {...question} />}
      {question?.kind === 'choose' && <ChooseSheet {...question} />}
    </>
  );
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}: Question & { kind: 'confirm' }) {
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      {message ? <Text tone="grey">{message}</Text> : null}
      <Row wrap>
        <Button grow variant="secondary" label={cancelLabel ?? common.cancel} onPress={() => answer(false)} />
        <Button
          grow
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
      </Row>
    </Sheet>
  );
}

function ChooseSheet({ title, message, options, selected, answer }: Question & { kind: 'choose' }) {
  return (
    <Sheet title={title} onClose={() => answer()}>
      {message ? <Text tone="grey">{message}</Text> : null}
      <Stack gap="sm" role="radiogroup" aria-label={title}>
        {options.map(({ value, label, detail }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selected}
            onPress={() => answer(value)}
            style={[styles.option, value === selected && styles.selected]}
          >
            <View style={styles.words}>
              <Text variant="strong">{label}</Text>
              {detail ? <Text variant="detail">{detail}</Text> : null}
            </View>
            {value === selected && <Icon name="checkmark" color={tones.blue.ink} />}
          </Touchable>
        ))}
      </Stack>
    </Sheet>
  );
}

function ToastBar({ toast }: { toast: Toast }) {
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);
  const { icon, tone } = noticeLooks[toast.kind];
  return (
    <View style={[styles.toastLane, { top: top + space.lg }]}>
      <Row role="alert" style={styles.toast}>
        <Icon name={icon} color={tones[tone].accent} />
        <Text variant="label" style={styles.toastText}>
          {toast.message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: tones.blue.tint },
  words: { flex: 1 },
  // Taps pass through, so that a toast never holds up the till.
  toastLane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.large,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  toastText: { color: colors.onFill },
});
