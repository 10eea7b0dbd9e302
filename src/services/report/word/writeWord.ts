import { Packer, Paragraph } from 'docx';

import type { Report } from '../../../domain/report/reportModel';
import type { ServiceContext } from '../../ServiceContext';
import { getContentSize, getOverviewColumns, getPhotoRowBounds } from '../pageLayout';
import type { WriteOptions } from '../ReportWriter';
import { createWordDocument } from './createWordDocument';
import { createDocxArchive } from './DocxArchive';
import { createCover, createOverviewTable, createSignOff } from './wordCover';
import type { WordBlock } from './wordElements';
import { createSectionEntry, createSectionHeading } from './wordSections';

/** Builds a piece of the body on demand. `weight` is its packing time, in overview rows. */
export interface BodyPiece {
  weight: number;
  createBlocks: () => WordBlock[];
}

const ROWS_PER_PIECE = 20;
const BATCH_WEIGHT = 40;
const TEXT_PROGRESS_SHARE = 0.7;
/** A longer overview runs onto page 2, and the sections follow it there. */
const MAX_COVER_ROWS = 12;
/** Word breaks its own pages, so photos cannot shrink to fill one. They leave room for two more lines instead. */
const EXTRA_TEXT_HEIGHT = 38;

export function getBodyPieces(report: Report): BodyPiece[] {
  const { overview, sections } = report;
  const { width } = getContentSize(report.paperSize);
  const bounds = { width, height: getPhotoRowBounds(report.paperSize).height - EXTRA_TEXT_HEIGHT };
  const columns = getOverviewColumns(overview, width);
  const pieces: BodyPiece[] = [{ weight: 10, createBlocks: () => createCover(report, width) }];
  for (let start = 0; start < overview.length; start += ROWS_PER_PIECE) {
    const findings = overview.slice(start, start + ROWS_PER_PIECE);
    pieces.push({
      weight: findings.length,
      createBlocks: () => [createOverviewTable(findings, start === 0, columns)],
    });
  }
  sections.forEach((section, sectionIndex) => {
    const startsPage = sectionIndex === 0 && overview.length > 0 && overview.length <= MAX_COVER_ROWS;
    pieces.push({ weight: 1, createBlocks: () => createSectionHeading(section, startsPage, width) });
    section.entries.forEach((entry, index) => {
      const { photos, afterPhotos } = entry.finding;
      const weight = entry.reference === null ? 2 + photos.length + afterPhotos.length : 0.5;
      pieces.push({ weight, createBlocks: () => createSectionEntry(entry, index === 0, bounds) });
    });
  });
  // A body must end with a paragraph. This one is too small to start a page.
  const createEnd = (): WordBlock => new Paragraph({ spacing: { line: 20, lineRule: 'exact' } });
  return [...pieces, { weight: 1, createBlocks: () => [...createSignOff(report), createEnd()] }];
}

export async function writeWord(
  context: ServiceContext,
  report: Report,
  { outputPath, task }: WriteOptions,
): Promise<void> {
  const archive = createDocxArchive(context.fileStore, outputPath);
  const pieces = getBodyPieces(report);
  let blocks: WordBlock[] = [];
  let weight = 0;
  for (const [index, piece] of pieces.entries()) {
    blocks.push(...piece.createBlocks());
    weight += piece.weight;
    if (weight < BATCH_WEIGHT && index < pieces.length - 1) continue;
    await task.checkpoint((TEXT_PROGRESS_SHARE * index) / pieces.length);
    const packedDocument = await Packer.pack(createWordDocument(report, blocks), 'uint8array');
    await task.checkpoint((TEXT_PROGRESS_SHARE * index) / pieces.length);
    await archive.appendBatch(packedDocument);
    blocks = [];
    weight = 0;
  }
  await archive.finish(task.createSubtask(TEXT_PROGRESS_SHARE, 1));
}
