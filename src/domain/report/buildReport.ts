import { formatLongDate, type DateLocale } from '../formatDates';
import type { ImageFile, ReportSection } from '../records';
import { OUTCOME_BADGES, type BuildOptions } from './buildReportFinding';
import { formatDateRange } from './dateRanges';
import {
  describeMissingImage,
  type Report,
  type ReportFinding,
  type ReportImage,
  type ReportTone,
  type ReportTotal,
  type SectionContent,
} from './reportModel';
import { getOutcome, type ReportSource, type SourceFinding } from './reportSource';
import { isInSection, SECTION_TITLES, sortSections } from './sections';

const SECTION_TONES: Record<ReportSection, ReportTone> = {
  critical: 'critical',
  open: 'open',
  completed: 'done',
  followUp: 'info',
};

/** A finding prints in full in its first section. Each later section refers to that one. */
function buildSections(
  sections: readonly ReportSection[],
  findings: ReadonlyMap<SourceFinding, ReportFinding>,
): SectionContent[] {
  const references = new Map<ReportFinding, string>();
  return sortSections(sections).map((section) => {
    const title = SECTION_TITLES[section];
    const entries = [...findings]
      .filter(([sourceFinding]) => isInSection(sourceFinding, section))
      .map(([, finding]) => ({ finding, reference: references.get(finding) ?? null }));
    for (const { finding, reference } of entries) {
      const hasPhotos = finding.photos.length + finding.afterPhotos.length > 0;
      references.set(finding, reference ?? `${hasPhotos ? 'Photos' : 'Details'} under ${title}`);
    }
    return { section, title, tone: SECTION_TONES[section], entries };
  });
}

/** Counts the whole scope: "0 fixed" would be untrue of a report that leaves out Completed work. */
function countOutcomes(findings: readonly SourceFinding[], visitId: string): ReportTotal[] {
  return Object.entries(OUTCOME_BADGES).map(([outcome, badge]) => ({
    ...badge,
    count: findings.filter((finding) => getOutcome(finding, visitId) === outcome).length,
  }));
}

function buildDetails(source: ReportSource, locale: DateLocale): Report['details'] {
  const { visit, profile, areaNames, ownerNames } = source;
  const details: [string, string | null | undefined][] = [
    ['Date', visit && formatLongDate(visit.startedAt, locale)],
    ['Prepared by', profile?.inspectorName],
    ['Prepared for', visit?.clientName],
    ['Status as of', formatLongDate(source.createdAt, locale)],
    [ownerNames.length > 1 ? 'Owners' : 'Owner', ownerNames.join(', ')],
    [areaNames.length > 1 ? 'Areas' : 'Area', areaNames.join(', ')],
  ];
  return details.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function getReportTitle({ visit }: ReportSource): string {
  return visit?.name ?? 'Findings';
}

/** `findings` holds the result of `buildReportFinding` for each included finding, in print order. */
export function buildReport(
  source: ReportSource,
  findings: ReadonlyMap<SourceFinding, ReportFinding>,
  { locale, images }: BuildOptions,
): Report {
  const { request, visit, profile } = source;
  const overview = [...findings.values()];
  const sections = buildSections(request.sections, findings);
  const sectionTotals = sections.map(({ title, tone, entries }) => ({
    label: title,
    tone,
    count: entries.length,
  }));
  const isReinspection = visit !== null && visit.previousVisitId !== null;

  const getImage = (file?: ImageFile | null): ReportImage | null =>
    (file && images.get(file.filePath)) ?? null;
  const logo = getImage(profile?.logo);
  const signature = getImage(profile?.signature);
  const missingDescriptions = [
    ...overview
      .flatMap((finding) => [...finding.photos, ...finding.afterPhotos])
      .flatMap((photo) => (photo.image ? [] : [photo.description])),
    ...(profile?.logo && !logo ? ['The logo'] : []),
    ...(profile?.signature && !signature ? ['The signature'] : []),
  ];
  const signOffLines = [
    profile?.inspectorName,
    profile?.companyName,
    formatLongDate(source.createdAt, locale),
  ];

  return {
    paperSize: request.paperSize,
    kind: isReinspection ? 'Re-inspection report' : 'Inspection report',
    title: getReportTitle(source),
    subtitle:
      request.scope.type === 'dateRange' ? formatDateRange(request.scope, locale) : (visit?.site ?? null),
    author: profile?.inspectorName ?? profile?.companyName ?? null,
    companyName: profile?.companyName ?? null,
    contactLine: profile?.contactLine ?? null,
    logo,
    details: buildDetails(source, locale),
    totalRows: isReinspection ? [countOutcomes(source.findings, visit.id), sectionTotals] : [sectionTotals],
    // The summary is written for the client, and a contractor's list leaves it out.
    summary: source.ownerNames.length > 0 ? null : (visit?.summary ?? null),
    warnings: missingDescriptions.map(describeMissingImage),
    overview,
    sections,
    signOff: signature && { signature, lines: signOffLines.flatMap((line) => line ?? []) },
  };
}
