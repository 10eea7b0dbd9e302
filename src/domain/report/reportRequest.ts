import type { PlanFeature } from '../plan';
import type { ReportFormat, ReportSection } from '../records';

/** Both ends are inclusive instants: the start of the first local day and the end of the last. */
export interface DateRange {
  startsAt: number;
  endsAt: number;
}

export type ReportScope = { type: 'visit'; visitId: string } | ({ type: 'dateRange' } & DateRange);

/** Which findings a report covers. An empty filter matches every finding; null matches an empty field. */
export interface ReportSelection {
  scope: ReportScope;
  areaIds: (string | null)[];
  ownerIds: (string | null)[];
}

export type PaperSize = 'a4' | 'letter';
export type PhotoQuality = 'email' | 'high';

export interface ReportRequest extends ReportSelection {
  /** CSV ignores this, and holds every finding in scope. */
  sections: ReportSection[];
  format: ReportFormat;
  isPerOwner: boolean;
  paperSize: PaperSize;
  photoQuality: PhotoQuality;
}

export const REPORT_FORMAT_NAMES: Record<ReportFormat, string> = { pdf: 'PDF', docx: 'Word', csv: 'CSV' };

/** The regions that CLDR lists for US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}

/** A report that needs no feature covers one whole visit as a PDF. */
export function getRequiredFeatures(request: ReportRequest): PlanFeature[] {
  const { scope, areaIds, ownerIds, isPerOwner, format } = request;
  const features: PlanFeature[] = [];
  if (scope.type !== 'visit' || areaIds.length > 0 || ownerIds.length > 0 || isPerOwner) {
    features.push('reportFilters');
  }
  if (format !== 'pdf') features.push('reportFormats');
  return features;
}
