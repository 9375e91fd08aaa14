import { Button, Card, Text } from '@/components/base';
import { useFormat } from '@/contexts/format';
import { useSession } from '@/contexts/session';
import { useShop } from '@/contexts/shop';
import { useAction } from '@/hooks/use-action';
import { exportProducts } from '@/services/business/product-import';
import { shareTextFile } from '@/services/device/share';
import { CSV_MIME_TYPE } from '@/utils/csv';
import { importWords as words } from '@/utils/wording/product-import';

export function ExportCard({ branchId }: { branchId: string }) {
  const shop = useShop();
  const { branchName } = useSession();
  const { today } = useFormat();
  const { run, busy } = useAction(async () =>
    shareTextFile({
      name: words.exportName(today),
      text: await exportProducts(shop, branchId),
      mimeType: CSV_MIME_TYPE,
    }),
  );
  return (
    <Card title={words.exportTitle}>
      <Text tone="grey">{words.exportHelp(branchName(branchId))}</Text>
      <Button variant="secondary" icon="download-outline" label={words.export} busy={busy} onPress={run} />
    </Card>
  );
}
