import { getFindingTitle } from '../findingSummary';
import { formatShortDate, formatTime, type DateLocale } from '../formatDates';
import type { AnnotatedPhoto } from '../records';
import { OUTCOME_LABELS, type VisitOutcome } from '../reinspection';
import { toPrintableText } from './printableText';
import type { ReportBadge, ReportFinding, ReportImage, ReportParagraph, ReportPhoto } from './reportModel';
import { getOutcome, type ReportSource, type SourceFinding } from './reportSource';

export interface BuildOptions {
  locale: DateLocale;
  /** The printable copies by the `filePath` of their original. An absent one is reported as missing. */
  images: ReadonlyMap<string, ReportImage>;
}

export const OUTCOME_BADGES: Record<VisitOutcome, ReportBadge> = {
  fixed: { label: OUTCOME_LABELS.fixed, tone: 'done' },
  notFixed: { label: OUTCOME_LABELS.notFixed, tone: 'critical' },
  pending: { label: OUTCOME_LABELS.pending, tone: 'open' },
  new: { label: OUTCOME_LABELS.new, tone: 'info' },
};

const CRITICAL_BADGE: ReportBadge = { label: 'Critical', tone: 'critical' };
const MAX_TITLE_LENGTH = 140;
const EXCERPT_LENGTH = 56;

/** A short first line becomes the title. A longer text is printed whole, under its first words. */
function splitTitle(text: string): { title: string; body: string } {
  const [firstLine = '', ...otherLines] = toPrintableText(text).trim().split('\n');
  if (firstLine.length <= MAX_TITLE_LENGTH) return { title: firstLine, body: otherLines.join('\n').trim() };
  const excerpt = firstLine.slice(0, EXCERPT_LENGTH).replace(/[\s,.;:]+\S*$/, '');
  return { title: `${excerpt}…`, body: text };
}

function buildText(finding: SourceFinding): Pick<ReportFinding, 'title' | 'paragraphs'> {
  const { text, transcript, voiceNoteSeconds } = finding;
  const { title, body } = splitTitle(
    text ?? transcript ?? getFindingTitle({ ...finding, photoCount: finding.photos.length }),
  );
  const note = text === null ? '' : body;
  const speech = text === null ? body : (transcript ?? '');
  const paragraphs: ReportParagraph[] = [];
  if (note !== '') paragraphs.push({ label: null, tone: null, text: note });
  if (speech !== '') paragraphs.push({ label: 'Voice note:', tone: null, text: speech });
  if (voiceNoteSeconds !== null && transcript === null) {
    paragraphs.push({ label: 'Voice note not transcribed', tone: null, text: '' });
  }
  return { title, paragraphs };
}

/** The overview gives a re-inspection's outcome, and otherwise the one badge that matters most. */
function buildBadges(
  finding: SourceFinding,
  { visit }: ReportSource,
): Pick<ReportFinding, 'badges' | 'overviewBadges'> {
  const { status, isDone, isCritical } = finding;
  const statusBadge: ReportBadge = { label: status?.name ?? 'No status', tone: isDone ? 'done' : 'open' };
  const badges = isCritical ? [CRITICAL_BADGE, statusBadge] : [statusBadge];
  const mainBadge = isCritical && !isDone ? CRITICAL_BADGE : statusBadge;
  if (!visit?.previousVisitId) return { badges, overviewBadges: [mainBadge] };

  const outcome = getOutcome(finding, visit.id);
  const repeatsOutcome = mainBadge === statusBadge && isDone === (outcome === 'fixed');
  return {
    badges: outcome === 'new' ? [OUTCOME_BADGES.new, ...badges] : badges,
    overviewBadges: repeatsOutcome ? [OUTCOME_BADGES[outcome]] : [OUTCOME_BADGES[outcome], mainBadge],
  };
}

export function buildReportFinding(
  finding: SourceFinding,
  source: ReportSource,
  { locale, images }: BuildOptions,
): ReportFinding {
  const formatDay = (time: number): string => formatShortDate(time, source.createdAt, locale);
  const number = `#${finding.sequenceNumber}`;
  const visitName = source.visit === null ? finding.visit.name : null;
  const subject = `of finding ${number}${visitName === null ? '' : ` (${visitName})`}`;
  const due = finding.dueAt === null ? '' : formatDay(finding.dueAt);
  const { title, paragraphs } = buildText(finding);

  function buildPhotos(photos: AnnotatedPhoto[], noun: string, caption: string | null): ReportPhoto[] {
    return photos.map((photo, index) => ({
      description: `${noun} ${index + 1} ${subject}`,
      caption,
      image: images.get(photo.filePath) ?? null,
    }));
  }

  const afterPhotos: ReportPhoto[] = [];
  for (const { outcome, checkedAt, note, photos, visitId } of finding.results) {
    const isEmpty = outcome === 'pending' && note === null && photos.length === 0;
    if (isEmpty && visitId !== source.visit?.id) continue;
    const { label, tone } = OUTCOME_BADGES[outcome];
    const day = checkedAt === null ? '' : ` · ${formatDay(checkedAt)}`;
    paragraphs.push({ label: `${label}${day}${note === null ? '' : ':'}`, tone, text: note ?? '' });
    afterPhotos.unshift(...buildPhotos(photos, 'Re-inspection photo', `After${day}`));
  }

  const capturedDay = formatDay(finding.capturedAt);
  return {
    number,
    title,
    visitName,
    area: finding.area?.name ?? '',
    owner: finding.owner?.name ?? '',
    due,
    ...buildBadges(finding, source),
    details: [
      visitName,
      finding.area?.name,
      finding.category?.name,
      finding.owner?.name,
      due && `Due ${due}`,
      `Captured ${capturedDay}, ${formatTime(finding.capturedAt, locale)}`,
    ].filter((detail): detail is string => Boolean(detail)),
    paragraphs,
    photos: buildPhotos(finding.photos, 'Photo', afterPhotos.length > 0 ? `Before · ${capturedDay}` : null),
    afterPhotos,
  };
}
