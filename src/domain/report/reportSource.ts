/** What the database holds for one report file, before any formatting. */
import type {
  AnnotatedPhoto,
  Finding,
  ListItem,
  ListKind,
  ReinspectionResult,
  ReportProfile,
  Visit,
} from '../records';
import type { VisitOutcome } from '../reinspection';
import type { ReportRequest } from './reportRequest';
import { isInAnySection, type SectionFlags } from './sections';

export interface SourceResult extends ReinspectionResult {
  photos: AnnotatedPhoto[];
}

/** A list item is null when its field is empty or names a deleted item. */
export interface SourceFinding extends Finding, SectionFlags, Record<ListKind, ListItem | null> {
  /** The visit in which the finding was captured. */
  visit: Visit;
  /** The photos of the finding as first captured. */
  photos: AnnotatedPhoto[];
  /** Re-inspections up to the report's visit or the end of its range, oldest first. */
  results: SourceResult[];
  voiceNoteSeconds: number | null;
}

export interface ReportSource {
  request: ReportRequest;
  createdAt: number;
  /** Null for a date range. */
  visit: Visit | null;
  profile: ReportProfile | null;
  /** The names in the filters. */
  areaNames: string[];
  ownerNames: string[];
  /** Every finding in scope, once, in print order. */
  findings: SourceFinding[];
}

export const NO_AREA_NAME = 'No area';
export const NO_OWNER_NAME = 'Unassigned';

/** Orders by list position, with an empty field last. Two phones can give out one position. */
export function compareListItems(first: ListItem | null, second: ListItem | null): number {
  if (first === second) return 0;
  if (first === null || second === null) return first === null ? 1 : -1;
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/** Orders by area, then number. Numbers repeat between visits, so each visit's findings stay together. */
export function compareFindings(first: SourceFinding, second: SourceFinding): number {
  return (
    compareListItems(first.area, second.area) ||
    first.visit.startedAt - second.visit.startedAt ||
    first.sequenceNumber - second.sequenceNumber
  );
}

/** Returns what the re-inspection `visitId` found of a finding that belongs to it. */
export function getOutcome({ results }: SourceFinding, visitId: string): VisitOutcome {
  return results.findLast((result) => result.visitId === visitId)?.outcome ?? 'new';
}

/** Returns the findings that the file holds. */
export function getIncludedFindings({ findings, request }: ReportSource): SourceFinding[] {
  if (request.format === 'csv') return findings;
  return findings.filter((finding) => isInAnySection(finding, request.sections));
}

/** Returns the photos that the file holds. */
export function getIncludedPhotos(source: ReportSource): AnnotatedPhoto[] {
  if (source.request.format === 'csv') return [];
  return getIncludedFindings(source).flatMap(({ photos, results }) => [
    ...photos,
    ...results.flatMap((result) => result.photos),
  ]);
}
