import { LIMITS } from '../../constants/limits';
import { AppError } from '../errors';
import { formatFileSize, formatNumber } from '../formatQuantities';
import { estimateFileSize } from './reportCounts';
import type { ReportRequest } from './reportRequest';
import { getIncludedFindings, getIncludedPhotos, type ReportSource } from './reportSource';

export const NO_SECTIONS_MESSAGE = 'Choose at least one section.';

export function describePhotoLimit(photoCount: number): string {
  return `A report can hold ${formatNumber(LIMITS.photosPerReport)} photos, and this one has ${formatNumber(photoCount)}. Choose fewer sections, areas or days.`;
}

export function validateRequest({ format, sections }: Pick<ReportRequest, 'format' | 'sections'>): void {
  if (format !== 'csv' && sections.length === 0) {
    throw new AppError('noSections', `A ${format} report needs at least one of its sections`, {
      userMessage: NO_SECTIONS_MESSAGE,
    });
  }
}

/** Refuses before any file is written. `sources` holds one item for each file. */
export function assertWithinLimits(sources: readonly ReportSource[], freeBytes: number): void {
  if (sources.length === 0) {
    throw new AppError('noOwnerReports', 'isPerOwner is set, and no finding is included', {
      userMessage: 'No owner has findings in these sections.',
    });
  }
  let requiredBytes = 0;
  for (const source of sources) {
    const photoCount = getIncludedPhotos(source).length;
    if (photoCount > LIMITS.photosPerReport) {
      throw new AppError('tooManyPhotos', `photoCount ${photoCount} exceeds ${LIMITS.photosPerReport}`, {
        userMessage: describePhotoLimit(photoCount),
      });
    }
    // High-quality copies are rendered to files of their own first.
    const copyCount = source.request.photoQuality === 'high' ? 2 : 1;
    requiredBytes +=
      copyCount * estimateFileSize(getIncludedFindings(source).length, photoCount, source.request);
  }
  if (requiredBytes > freeBytes) {
    throw new AppError(
      'insufficientStorage',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
      {
        userMessage: `This report needs about ${formatFileSize(requiredBytes)} of free space. Free up some space and try again.`,
      },
    );
  }
}
