import {
  JpegEmbedder,
  PDFContext,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFObjectCopier,
  PDFString,
  type PDFRef,
} from 'pdf-lib';

import { colors } from '../../../constants/theme';
import { REPORT_LABELS } from '../../../domain/report/reportModel';
import type { FileStore } from '../../../platform/FileStore';
import { createBufferedFile } from '../BufferedFile';
import { PAGE_MARGINS } from '../pageLayout';
import type { ReportTask } from '../ReportTask';
import { createPdfFileWriter } from './PdfFileWriter';
import { replacePlaceholders } from './photoPlaceholder';

/** Joins printed parts into one file and numbers its pages. Only one part is in memory at a time. */
export interface PdfJoiner {
  /** Stores the JPEGs unchanged, and returns their references. */
  appendPhotos(photoPaths: readonly string[], task: ReportTask): Promise<PDFRef[]>;
  /** `photoRefs` holds the photo for each of the part's placeholders, by its index. */
  appendPart(partPath: string, photoRefs: readonly PDFRef[], task: ReportTask): Promise<void>;
  finish(metadata: { title: string; author: string | null; createdAt: number }): Promise<void>;
}

interface JoinedPage {
  ref: PDFRef;
  /** The footer needs the page count, so its object is reserved with the page and written last. */
  footerRef: PDFRef;
  width: number;
}

const FOOTER_FONT_NAME = 'SnagwrenFooter';
const FOOTER_FONT_SIZE = 8;
const FOOTER_BASELINE = 26;
const FOOTER_COLOR = [1, 3, 5]
  .map((offset) => (parseInt(colors.textSecondary.slice(offset, offset + 2), 16) / 255).toFixed(3))
  .join(' ');
/** Helvetica's advances. A page label holds only digits, two spaces and a slash. */
const DIGIT_WIDTH_EM = 0.556;
const SEPARATOR_WIDTH_EM = 3 * 0.278;
const OBJECTS_PER_TICK = 150;
const PHOTOS_PER_BATCH = 10;

/** The footer holds no user text, which a standard font could not encode. */
function createFooterOperators(pageNumber: number, pageCount: number, pageWidth: number): string {
  const labelWidth =
    (`${pageNumber}${pageCount}`.length * DIGIT_WIDTH_EM + SEPARATOR_WIDTH_EM) * FOOTER_FONT_SIZE;
  const labelOffset = pageWidth - PAGE_MARGINS.left - PAGE_MARGINS.right - labelWidth;
  return (
    `BT /${FOOTER_FONT_NAME} ${FOOTER_FONT_SIZE} Tf ${FOOTER_COLOR} rg ` +
    `${PAGE_MARGINS.left} ${FOOTER_BASELINE} Td (${REPORT_LABELS.footer}) Tj ` +
    `${labelOffset.toFixed(2)} 0 Td (${pageNumber} / ${pageCount}) Tj ET`
  );
}

export function createPdfJoiner(fileStore: FileStore, outputPath: string): PdfJoiner {
  const file = createBufferedFile(fileStore, outputPath);
  const writer = createPdfFileWriter(file);
  const pages: JoinedPage[] = [];
  let context = PDFContext.create();
  const pageTreeRef = context.nextRef();
  const fontRef = context.register(
    context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica', Encoding: 'WinAnsiEncoding' }),
  );

  /** Writes the objects of `context`, then releases them by continuing their numbers in an empty one. */
  async function writeObjects(): Promise<void> {
    for (const [ref, object] of context.enumerateIndirectObjects()) writer.writeObject(ref, object);
    const { largestObjectNumber } = context;
    context = PDFContext.create();
    context.largestObjectNumber = largestObjectNumber;
    await file.flush();
  }

  async function embedPhoto(photoPath: string): Promise<PDFRef> {
    // JpegEmbedder reads from the start of the underlying buffer, which a copy has to itself.
    const embedder = await JpegEmbedder.for(new Uint8Array(await fileStore.readBytes(photoPath)));
    return embedder.embedIntoContext(context);
  }

  return {
    async appendPhotos(photoPaths, task) {
      const refs: PDFRef[] = [];
      for (let start = 0; start < photoPaths.length; start += PHOTOS_PER_BATCH) {
        await task.checkpoint(start / photoPaths.length);
        refs.push(...(await Promise.all(photoPaths.slice(start, start + PHOTOS_PER_BATCH).map(embedPhoto))));
        await writeObjects();
      }
      return refs;
    },
    async appendPart(partPath, photoRefs, task) {
      const bytes = await fileStore.readBytes(partPath);
      const part = await PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_TICK, updateMetadata: false });
      const copier = PDFObjectCopier.for(part.context, context);
      for (const sourcePage of part.getPages()) {
        await task.checkpoint(0);
        const page = copier.copy(sourcePage.node);
        const footerRef = context.nextRef();
        page.setParent(pageTreeRef);
        page.setFontDictionary(PDFName.of(FOOTER_FONT_NAME), fontRef);
        page.addContentStream(footerRef);
        pages.push({ ref: context.register(page), footerRef, width: sourcePage.getWidth() });
      }
      replacePlaceholders(context, photoRefs);
      await writeObjects();
    },
    async finish({ title, author, createdAt }) {
      pages.forEach(({ footerRef, width }, index) => {
        context.assign(footerRef, context.stream(createFooterOperators(index + 1, pages.length, width)));
      });
      context.assign(
        pageTreeRef,
        context.obj({ Type: 'Pages', Kids: pages.map((page) => page.ref), Count: pages.length }),
      );
      const catalogRef = context.register(context.obj({ Type: 'Catalog', Pages: pageTreeRef }));
      const infoRef = context.register(
        context.obj({
          Title: PDFHexString.fromText(title),
          Author: PDFHexString.fromText(author ?? ''),
          Creator: PDFString.of(REPORT_LABELS.footer),
          CreationDate: PDFString.fromDate(new Date(createdAt)),
        }),
      );
      await writeObjects();
      writer.writeTrailer(catalogRef, infoRef);
      await file.flush();
    },
  };
}
