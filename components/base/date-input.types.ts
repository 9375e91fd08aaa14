import type { Day } from '@/domain/calendar';

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, as the business's calendar and clocks show it. */
  value: string;
  onChange: (value: string) => void;
  latest?: Day;
}
