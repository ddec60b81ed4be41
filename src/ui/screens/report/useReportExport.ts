import { delay } from 'es-toolkit/promise/delay';
import { useRef, useState } from 'react';

import { buildReport } from '../../../domain/report/buildReport';
import type { ReportContent } from '../../../domain/report/reportContent';
import { useClient, useFormatter } from '../../hooks';

interface ReportExport {
  status: 'idle' | 'exporting' | 'failed';
  /** The question of the last export that reached the share sheet. */
  exportedQuestion: string;
  exportReport: (content: ReportContent, question: string) => Promise<void>;
}

export function useReportExport(): ReportExport {
  const { pdfExporter } = useClient().dependencies;
  const formatter = useFormatter();
  const [status, setStatus] = useState<ReportExport['status']>('idle');
  const [exportedQuestion, setExportedQuestion] = useState('');
  // Android rejects a second share while one is open.
  const isExportingRef = useRef(false);

  const exportReport: ReportExport['exportReport'] = async (content, question) => {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setStatus('exporting');
    try {
      // Lets the progress state render before building the report blocks the thread.
      await delay(0);
      await pdfExporter.sharePdf(buildReport(content, question, formatter));
      setExportedQuestion(question);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isExportingRef.current = false;
    }
  };
  return { status, exportedQuestion, exportReport };
}
