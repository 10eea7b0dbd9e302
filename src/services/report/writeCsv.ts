import { formatISO } from 'date-fns/formatISO';
import { unparse } from 'papaparse';

import { toPrintableText } from '../../domain/report/printableText';
import type { SourceFinding } from '../../domain/report/reportSource';
import type { ServiceContext } from '../ServiceContext';
import type { WriteOptions } from './ReportWriter';

const COLUMNS: Record<string, (finding: SourceFinding) => string | null | undefined> = {
  id: (finding) => finding.id,
  capturedAt: (finding) => formatISO(finding.capturedAt),
  area: (finding) => finding.area?.name,
  status: (finding) => finding.status?.name,
  owner: (finding) => finding.owner?.name,
  category: (finding) => finding.category?.name,
  priority: (finding) => finding.priority,
  text: (finding) => finding.text,
  transcript: (finding) => finding.transcript,
  sequenceNumber: (finding) => String(finding.sequenceNumber),
  visit: (finding) => finding.visit.name,
  site: (finding) => finding.visit.site,
  dueAt: (finding) => (finding.dueAt === null ? null : formatISO(finding.dueAt)),
};

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses a cell of several lines, and the full-width signs that Excel accepts. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
const BATCH_SIZE = 200;

function formatRows(rows: string[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export async function writeCsv(
  { fileStore }: ServiceContext,
  findings: readonly SourceFinding[],
  { outputPath, task }: WriteOptions,
): Promise<void> {
  await fileStore.writeFile(outputPath, BYTE_ORDER_MARK + formatRows([Object.keys(COLUMNS)]));
  for (let start = 0; start < findings.length; start += BATCH_SIZE) {
    await task.checkpoint(start / findings.length);
    const rows = findings
      .slice(start, start + BATCH_SIZE)
      .map((finding) => Object.values(COLUMNS).map((getValue) => toPrintableText(getValue(finding) ?? '')));
    await fileStore.appendBytes(outputPath, new TextEncoder().encode(formatRows(rows)));
  }
}
