/** The content of a report, worded and ordered. The PDF and Word writers only lay it out. */
import { formatCount } from '../formatQuantities';
import type { ImageFile, ReportSection } from '../records';
import type { PaperSize } from './reportRequest';

export type ReportTone = 'critical' | 'open' | 'done' | 'info';

/** An upright JPEG or PNG that is known to exist. */
export interface ReportImage extends ImageFile {
  byteCount: number;
}

export interface ReportPhoto {
  /** "Photo 2 of finding #7". */
  description: string;
  /** Printed above the photo. */
  caption: string | null;
  /** Null when the file is missing or unreadable. */
  image: ReportImage | null;
}

export interface ReportBadge {
  label: string;
  tone: ReportTone;
}

export interface ReportTotal extends ReportBadge {
  count: number;
}

export interface ReportParagraph {
  label: string | null;
  /** Colours the label. */
  tone: ReportTone | null;
  text: string;
}

export interface ReportFinding {
  /** "#7". */
  number: string;
  title: string;
  /** Set in a date-range report, where numbers repeat. */
  visitName: string | null;
  area: string;
  owner: string;
  due: string;
  /** The badges beside the title. */
  badges: ReportBadge[];
  /** The badges in the overview table. */
  overviewBadges: ReportBadge[];
  details: string[];
  paragraphs: ReportParagraph[];
  photos: ReportPhoto[];
  /** Re-inspection photos, latest visit first. When there are any, they print beside `photos`. */
  afterPhotos: ReportPhoto[];
}

export interface SectionEntry {
  finding: ReportFinding;
  /** Null where the finding prints in full. Otherwise it says which section that is. */
  reference: string | null;
}

export interface SectionContent {
  title: string;
  section: ReportSection;
  tone: ReportTone;
  entries: SectionEntry[];
}

export interface Report {
  paperSize: PaperSize;
  kind: string;
  title: string;
  subtitle: string | null;
  author: string | null;
  companyName: string | null;
  contactLine: string | null;
  logo: ReportImage | null;
  details: { label: string; value: string }[];
  /** One row for the chosen sections, and one for a re-inspection's outcomes. */
  totalRows: ReportTotal[][];
  summary: string | null;
  /** A sentence for each image that could not be printed. */
  warnings: string[];
  overview: ReportFinding[];
  sections: SectionContent[];
  signOff: { signature: ReportImage; lines: string[] } | null;
}

export const REPORT_LABELS = {
  summary: 'Summary',
  overview: 'Findings at a glance',
  overviewColumns: {
    number: 'No.',
    area: 'Area',
    title: 'Finding',
    owner: 'Owner',
    due: 'Due',
    status: 'Status',
  },
  emptySection: 'None',
  signOff: 'Signed',
  footer: 'Snagwren',
} as const;

export type OverviewField = keyof typeof REPORT_LABELS.overviewColumns;

export function describeMissingImage(description: string): string {
  return `${description} is missing.`;
}

const MAX_LISTED_WARNINGS = 5;

/** Lists the first warnings, one a line. Each missing photo is also named where it would print. */
export function summarizeWarnings(warnings: readonly string[]): string {
  const listedWarnings = warnings.slice(0, MAX_LISTED_WARNINGS).join('\n');
  const otherCount = warnings.length - MAX_LISTED_WARNINGS;
  return otherCount > 0
    ? `${listedWarnings}\n${formatCount(otherCount, 'more is', 'more are')} missing.`
    : listedWarnings;
}
