import { memo } from 'react';
import { Badge, ListRow } from '@/components/base';
import { recordLooks, StatusBadge } from '@/components/records/record-looks';
import { useFormat } from '@/contexts/format';
import { useSession } from '@/contexts/session';
import { useOpenRecord } from '@/hooks/use-open-record';
import type { ListedDocument } from '@/services/business/document-lists';
import { dotted } from '@/utils/format';
import { common } from '@/utils/wording/common';
import { kindWords } from '@/utils/wording/record-kinds';
import { salesWords } from '@/utils/wording/sales';

interface SaleRowProps {
  /** A sale or a return. */
  sale: ListedDocument;
  /** Names the branch, for a list that covers several. */
  withBranch?: boolean;
}

export const SaleRow = memo(function SaleRow({ sale, withBranch }: SaleRowProps) {
  const { id, path, at, label, status, total, balance, contactName, money } = sale;
  const format = useFormat();
  const { branchName } = useSession();
  const openRecord = useOpenRecord();
  const isReturn = path === 'return';
  const undone = status === 'voided' || status === 'cancelled';
  const methods = [...new Set(money.map(({ method }) => common.methods[method]))].join(' + ');
  const badge = isReturn ? (
    <Badge label={kindWords.return} tone="orange" />
  ) : status !== 'standing' ? (
    <StatusBadge status={status} />
  ) : (
    balance > 0 && <Badge label={salesWords.onCredit} tone="violet" />
  );
  return (
    <ListRow
      {...recordLooks[path]}
      {...(undone && { tone: 'grey' })}
      title={label ?? ''}
      detail={dotted(format.when(at), contactName, withBranch && branchName(sale.branchId), methods)}
      value={format.signedAmount(isReturn ? -total : total)}
      valueTone={isReturn ? 'red' : 'green'}
      struck={undone}
      badge={badge}
      onPress={() => openRecord(id, path)}
    />
  );
});
