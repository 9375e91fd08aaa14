import { Card, optionsOf, Segments, Toggle } from '@/components/base';
import { Labelled } from '@/components/form';
import { LowStockOffer } from '@/components/stock/low-stock-offer';
import { usePreference } from '@/hooks/use-preference';
import { printWords } from '@/utils/wording/printout';
import { settingsWords as words } from '@/utils/wording/settings';

export function DeviceCard() {
  const [paper, setPaper] = usePreference('paper');
  const [alerts, setAlerts] = usePreference('lowStockAlerts');
  return (
    <Card title={words.device}>
      <Labelled label={words.paper}>
        <Segments
          label={words.paper}
          options={optionsOf(printWords.papers)}
          value={paper}
          onChange={setPaper}
        />
      </Labelled>
      <Toggle label={words.alerts} hint={words.alertsHint} value={alerts} onChange={setAlerts} />
      <LowStockOffer />
    </Card>
  );
}
