import { REPORT_SECTIONS, type ReportSection } from '../records';
import type { PhotoQuality, ReportRequest } from './reportRequest';
import { isInAnySection, isInSection, type SectionFlags } from './sections';

/** The findings in scope that share one combination of flags. There are at most eight groups. */
export interface FindingGroup extends SectionFlags {
  findingCount: number;
  inboxCount: number;
}

export interface PhotoGroup extends SectionFlags {
  photoCount: number;
}

export interface ReportCounts {
  bySection: Record<ReportSection, number>;
  /** Findings and photos that the file will hold. */
  findingCount: number;
  photoCount: number;
  /** Findings in scope that are in none of the chosen sections. */
  omittedCount: number;
  inboxCount: number;
  estimatedBytes: number;
}

/** Averages over real site photos. */
const BYTES_PER_PHOTO: Record<PhotoQuality, number> = { email: 58_000, high: 260_000 };
const FORMAT_BYTES = {
  pdf: { base: 25_000, perFinding: 1_200 },
  docx: { base: 12_000, perFinding: 250 },
  csv: { base: 100, perFinding: 260 },
};

export function estimateFileSize(
  findingCount: number,
  photoCount: number,
  { format, photoQuality }: Pick<ReportRequest, 'format' | 'photoQuality'>,
): number {
  const { base, perFinding } = FORMAT_BYTES[format];
  return base + findingCount * perFinding + photoCount * BYTES_PER_PHOTO[photoQuality];
}

function sumField<Field extends string>(groups: readonly Record<Field, number>[], field: Field): number {
  return groups.reduce((total, group) => total + group[field], 0);
}

export function getReportCounts(
  groups: readonly FindingGroup[],
  photoGroups: readonly PhotoGroup[],
  { sections, format, photoQuality }: Pick<ReportRequest, 'sections' | 'format' | 'photoQuality'>,
): ReportCounts {
  const includedGroups = groups.filter((group) => format === 'csv' || isInAnySection(group, sections));
  const findingCount = sumField(includedGroups, 'findingCount');
  const photoCount = sumField(
    photoGroups.filter((group) => format !== 'csv' && isInAnySection(group, sections)),
    'photoCount',
  );
  const sectionCounts = REPORT_SECTIONS.map((section) => [
    section,
    sumField(
      groups.filter((group) => isInSection(group, section)),
      'findingCount',
    ),
  ]);
  return {
    bySection: Object.fromEntries(sectionCounts) as Record<ReportSection, number>,
    findingCount,
    photoCount,
    omittedCount: sumField(groups, 'findingCount') - findingCount,
    inboxCount: sumField(groups, 'inboxCount'),
    estimatedBytes: estimateFileSize(findingCount, photoCount, { format, photoQuality }),
  };
}
