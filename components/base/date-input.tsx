import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { formatDay } from '@/utils/format';
import type { DateInputProps } from './date-input.types';
import { Icon } from './icon';
import { inputFrame } from './input';
import { Text } from './text';
import { Touchable } from './touchable';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateInput({ label, mode, value, onChange, latest }: DateInputProps) {
  const [open, setOpen] = useState(false);
  // The picker works in the phone's zone. Only the digits it shows are used, so the zone cancels out.
  const picker = (
    <DateTimePicker
      mode={mode}
      value={DateTime.fromISO(value).toJSDate()}
      maximumDate={latest ? DateTime.fromISO(latest).endOf('day').toJSDate() : undefined}
      accessibilityLabel={label}
      onDismiss={() => setOpen(false)}
      onValueChange={(_event, date) => {
        setOpen(false);
        onChange(DateTime.fromJSDate(date).setLocale('en-US').toFormat(PATTERNS[mode]));
      }}
    />
  );
  // On iOS the picker is a control of its own; on Android it is a dialog that opens when drawn.
  if (Platform.OS === 'ios') return picker;
  const shown = mode === 'date' ? formatDay(value) : value;
  return (
    <>
      <Touchable aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.box}>
        <Text>{shown}</Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Touchable>
      {open && picker}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    ...inputFrame,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
  },
});
