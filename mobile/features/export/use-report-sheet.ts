import { dayIn } from '@miradouro/domain/day';
import type { Report } from '@miradouro/domain/export/report';
import type { Presentation } from '@miradouro/domain/figures/presentation';
import { useMemo, useState } from 'react';
import { useCatalog } from '../../lib/sync/hooks';

interface ReportSheet {
  /** Null while the sheet is closed. */
  report: Report | null;
  open: () => void;
  close: () => void;
}

/** The report of what is on screen, dated when its sheet opens. */
export function useReportSheet(presentation: Presentation): ReportSheet {
  const authority = useCatalog()?.authority;
  const [today, setToday] = useState<string | null>(null);
  const report = useMemo(
    () => (authority && today ? { presentation, authority, today } : null),
    [presentation, authority, today],
  );
  return { report, open: () => setToday(dayIn(new Date())), close: () => setToday(null) };
}
