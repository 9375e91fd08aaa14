import { Button, Card, KeyValue, Loaded, Notice, Row, Stack } from '@/components/base';
import { PrintActions } from '@/components/printout/print-actions';
import { useFormat } from '@/contexts/format';
import { useSession } from '@/contexts/session';
import { dayOf } from '@/domain/calendar';
import { offsettingPair } from '@/domain/cash-count';
import { countedByMethod } from '@/domain/operations/cash-up';
import { actsAt, type OperationOf } from '@/domain/operations/registry';
import type { RecordStatus } from '@/domain/posting';
import { plainAmount } from '@/domain/typed-numbers';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useNav } from '@/hooks/use-nav';
import { cashUpFindings, type CashUpFinding } from '@/services/business/cash-ups';
import { cashUpSlip, rowLines } from '@/utils/printout/cash-up-slip';
import { letterheadOf } from '@/utils/printout/model';
import { cashUpWords as words } from '@/utils/wording/cash-up';
import { common } from '@/utils/wording/common';
import { statusWords } from '@/utils/wording/record-kinds';
import { Comparison, ExpectationLists } from './expectation';
import { FreshnessNotice } from './freshness-notice';

/** Leads from a difference to the entries that may have caused it. */
function Trace({ finding: { method, branchId, at, change, firstAt } }: { finding: CashUpFinding }) {
  const nav = useNav();
  const format = useFormat();
  const ledger = {
    method,
    branch: branchId,
    from: dayOf(firstAt, format.timeZone),
    to: dayOf(at, format.timeZone),
  };
  const look = { compact: true, grow: true, variant: 'secondary' } as const;
  return (
    <Row wrap>
      {change !== 0 && (
        <Button
          {...look}
          icon="search"
          label={words.findAmount(format.amount(Math.abs(change)))}
          onPress={() => nav.push('MoneyLedger', { ...ledger, search: plainAmount(Math.abs(change)) })}
        />
      )}
      <Button {...look} label={words.seeEntries} onPress={() => nav.push('MoneyLedger', ledger)} />
    </Row>
  );
}

/** What was counted and, with `view_reports`, how that compares with the records as they stand now. */
export function CashUpBody({ cashUp, status }: { cashUp: OperationOf<'cash_up'>; status: RecordStatus }) {
  const format = useFormat();
  const { settings, branchName, personName } = useSession();
  const { seq, by, payload } = cashUp;
  const at = actsAt(payload);
  const query = useLiveQuery(['cash-up-findings', at, seq], ['money'], (shop) =>
    cashUpFindings(shop, { at, seq }),
  );
  const letterhead = letterheadOf(settings, branchName(payload.branchId));
  const slip = { cashUp: payload, at, letterhead, countedBy: personName(by), stamp: statusWords[status] };
  return (
    <Loaded query={query}>
      {(findings) => {
        const pair = offsettingPair(findings);
        return (
          <>
            {findings.length > 0 && <FreshnessNotice />}
            {pair && (
              <Notice
                message={words.swapped(
                  format.amount(pair.over.change),
                  common.methods[pair.short.method],
                  common.methods[pair.over.method],
                )}
              />
            )}
            {countedByMethod(payload.rows).map(({ method, counted }) => {
              const finding = findings.find((found) => found.method === method);
              const rows = rowLines(payload, method);
              return (
                <Card key={method} title={common.methods[method]}>
                  <Stack testID={`cash-up-${method}`}>
                    {(rows.length > 1 || method !== 'cash') && (
                      <Stack gap="xs">
                        {rows.map(({ label, value = '' }, index) => (
                          <KeyValue key={index} label={label} value={value} />
                        ))}
                      </Stack>
                    )}
                    <Comparison expected={finding?.expected} counted={counted} />
                    {finding && <Trace finding={finding} />}
                    {finding && <ExpectationLists expectation={finding} />}
                  </Stack>
                </Card>
              );
            })}
            <PrintActions printout={() => cashUpSlip({ ...slip, findings }, format)} />
          </>
        );
      }}
    </Loaded>
  );
}
