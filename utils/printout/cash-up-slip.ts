import type { Instant } from '@/domain/calendar';
import type { Method } from '@/domain/methods';
import type { Money } from '@/domain/money';
import { countedByMethod } from '@/domain/operations/cash-up';
import type { StoredOf } from '@/domain/operations/registry';
import { formatAmount, type Formatter } from '../format';
import { differenceText } from '../money-text';
import { cashUpWords as words } from '../wording/cash-up';
import { common } from '../wording/common';
import { lineIf, type PrintLine, type Printout } from './model';

export interface Slip {
  cashUp: StoredOf<'cash_up'>;
  at: Instant;
  letterhead: readonly string[];
  countedBy: string;
  stamp?: string;
  /** None for a member who counts blind, whose slip shows only what they typed. */
  findings: readonly { method: Method; expected: Money; change: Money }[];
}

export const rowLines = (cashUp: StoredOf<'cash_up'>, method: Method): PrintLine[] =>
  cashUp.rows
    .filter((row) => row.method === method)
    .map(({ label, amount }, index) => ({
      label: label || words.place(method, index + 1),
      value: formatAmount(amount),
    }));

export function cashUpSlip(
  { cashUp, at, letterhead, countedBy, stamp, findings }: Slip,
  format: Formatter,
): Printout {
  const methods = countedByMethod(cashUp.rows).map(({ method, counted }) => {
    const found = findings.find((finding) => finding.method === method);
    return {
      heading: common.methods[method],
      lines: [
        ...rowLines(cashUp, method),
        { label: words.counted, value: format.money(counted), strong: true },
        ...lineIf(words.expected, found && format.amount(found.expected)),
        ...lineIf(words.result, found && differenceText(found.change)),
      ],
    };
  });
  return {
    title: `${words.title} ${format.date(at)}`,
    letterhead,
    stamp,
    sections: [
      { lines: [...lineIf(words.time, format.dateTime(at)), ...lineIf(words.by, countedBy)] },
      ...methods,
      { note: cashUp.note },
    ],
    footer: [words.signature],
  };
}
