import { useEffect } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { RecordForm } from './use-record-form';

/**
 * `autoFocus` for a dialog that takes the place of another. On the web the closing dialog hands the focus
 * back to its opener, which happens after `autoFocus` and before this.
 */
export function useOpeningFocus<Values extends FieldValues>(
  { setFocus }: RecordForm<Values>,
  name: FieldPath<Values>,
) {
  useEffect(() => setFocus(name), [setFocus, name]);
}
