import { lightFormat } from 'date-fns/lightFormat';

import { createFileName } from '../fileName';
import type { DateLocale } from '../formatDates';
import type { ReportTemplate } from '../records';
import { getReportTitle } from './buildReport';
import { formatDateRange } from './dateRanges';
import { REPORT_FORMAT_NAMES } from './reportRequest';
import type { ReportSource } from './reportSource';
import { SECTION_TITLES, sortSections } from './sections';

function formatIsoDay(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** "Plot 14 handover - Plumber - 2027-01-11.pdf". A visit's report carries the day on which it is made. */
export function getReportFileName(source: ReportSource): string {
  const { scope, format } = source.request;
  const times = scope.type === 'dateRange' ? [scope.startsAt, scope.endsAt] : [source.createdAt];
  const days = [...new Set(times.map(formatIsoDay))].join(' to ');
  return createFileName(
    [getReportTitle(source), source.ownerNames.join(', '), source.areaNames.join(', '), days],
    format,
  );
}

/** Returns the filters and the date range in one line, or null for a whole visit. */
export function describeSelection(
  { request, ownerNames, areaNames }: ReportSource,
  locale: DateLocale,
): string | null {
  const range = request.scope.type === 'dateRange' ? [formatDateRange(request.scope, locale)] : [];
  return [...ownerNames, ...areaNames, ...range].join(' · ') || null;
}

/** "Word · Critical items, Open items". */
export function describeTemplate({ format, sections }: Pick<ReportTemplate, 'format' | 'sections'>): string {
  const content =
    format === 'csv'
      ? 'Every finding'
      : sortSections(sections)
          .map((section) => SECTION_TITLES[section])
          .join(', ');
  return `${REPORT_FORMAT_NAMES[format]} · ${content}`;
}
