import type { PaperSize, PlannerPage } from '@/types/print';
import { renderPlannerHtml } from '@/utils/print/planner-html';

import { useExclusiveMutation } from '../use-exclusive-mutation';
import { useLocale } from '../use-locale';
import { useServices } from '../use-services';

interface PrintJob {
  readonly action: 'printDocument' | 'sharePdf';
  readonly page: PlannerPage;
}

interface PrintOutput {
  readonly startJob: (job: PrintJob) => void;
  readonly pendingAction: PrintJob['action'] | null;
}

export function usePrintOutput(year: number, paperSize: PaperSize): PrintOutput {
  const { printer } = useServices();
  const { language } = useLocale();

  const { mutate, isPending, variables } = useExclusiveMutation({
    mutationFn: async ({ action, page }: PrintJob) => {
      // The page is still usable in the system font.
      const fonts = await printer.readFonts().catch(() => null);
      const title = `Yearmark ${year}`;
      const html = renderPlannerHtml(page, { title, language, paperSize, fonts });
      await printer[action]({ baseName: `yearmark-${year}`, html, paperSize });
    },
    meta: { errorMessageKey: 'print.failed' },
  });
  return { startJob: mutate, pendingAction: isPending ? variables.action : null };
}
