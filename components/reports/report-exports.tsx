import { Button, Row } from '@/components/base';
import { useSession } from '@/contexts/session';
import { shareAndTell, usePrintActions } from '@/hooks/use-print-actions';
import { shareTextFile } from '@/services/device/share';
import { CSV_MIME_TYPE } from '@/utils/csv';
import { letterheadOf } from '@/utils/printout/model';
import { reportCsv, reportPrintout } from '@/utils/report/exports';
import type { Report, ReportHeading } from '@/utils/report/model';
import { printWords } from '@/utils/wording/printout';
import { reportWords as words } from '@/utils/wording/reports';

export function ReportExports({ report, heading }: { report: Report; heading: ReportHeading }) {
  const { settings } = useSession();
  const { title, branch, from, to } = heading;
  const { sharePdf } = usePrintActions(
    () => reportPrintout(report, heading, letterheadOf(settings, branch)),
    'A4',
  );
  const shareCsv = () =>
    shareAndTell(() =>
      shareTextFile({
        name: words.file(title, branch, from, to),
        text: reportCsv(report, heading),
        mimeType: CSV_MIME_TYPE,
      }),
    );
  const look = { variant: 'secondary', compact: true, grow: true } as const;
  return (
    <Row>
      <Button
        {...look}
        icon="grid-outline"
        label={words.csv}
        spokenLabel={words.shareCsv}
        onPress={shareCsv}
      />
      <Button
        {...look}
        icon="document-outline"
        label={printWords.pdf}
        spokenLabel={printWords.sharePdf}
        onPress={sharePdf}
      />
    </Row>
  );
}
