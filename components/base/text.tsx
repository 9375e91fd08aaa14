import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, tones, typography, type Tone } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  align?: 'center' | 'right';
  struck?: boolean;
}

export function Text({ variant = 'body', tone, align, struck, style, ...rest }: TextProps) {
  const plain = variant === 'detail' ? colors.muted : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        styles.text,
        typography[variant],
        { color: tone ? tones[tone].ink : plain, textAlign: align },
        struck && styles.struck,
        style,
      ]}
    />
  );
}

/** A heading that screen readers can jump to. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...rest} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
