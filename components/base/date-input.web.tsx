import { useState, type CSSProperties } from 'react';
import { colors, space, tones, typography } from '@/theme';
import type { DateInputProps } from './date-input.types';
import { inputFrame } from './input';

const EARLIEST_DAY = '2000-01-01';

export function DateInput({ label, mode, value, onChange, latest }: DateInputProps) {
  // A half-typed date is empty or in the year 2: it stays here until it is whole.
  const [draft, setDraft] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      required
      min={mode === 'date' ? EARLIEST_DAY : undefined}
      max={mode === 'date' ? (latest ?? '9999-12-31') : undefined}
      value={draft ?? value}
      onChange={({ target }) => {
        setDraft(target.validity.valid ? undefined : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setDraft(undefined)}
      style={draft === undefined ? box : { ...box, borderColor: tones.red.ink, outlineColor: tones.red.ink }}
    />
  );
}

const box: CSSProperties = {
  ...inputFrame,
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  borderStyle: 'solid',
  padding: `0 ${space.sm}px`,
  fontFamily: 'system-ui, sans-serif',
  fontSize: typography.body.fontSize,
  color: colors.text,
  outlineColor: tones.blue.ink,
};
