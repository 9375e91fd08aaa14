import { PrintActions } from '@/components/printout/print-actions';
import { useSession } from '@/contexts/session';
import { letterheadOf } from '@/utils/printout/model';
import { reportCsv, reportPrintout } from '@/utils/report/exports';
import type { Report, ReportHeading } from '@/utils/report/model';
import { reportWords as words } from '@/utils/wording/reports';

export function ReportExports({ report, heading }: { report: Report; heading: ReportHeading }) {
  const { settings } = useSession();
  const { title, branch, from, to } = heading;
  return (
    <PrintActions
      paper="A4"
      printout={() => reportPrintout(report, heading, letterheadOf(settings, branch))}
      csv={() => ({ name: words.file(title, branch, from, to), text: reportCsv(report, heading) })}
    />
  );
}
