/**
 * A web view spends most of its time on the base64 of photos, and may re-encode them. So it prints a tiny image
 * in each photo's position, and the joiner swaps in the JPEG. The image's size in pixels encodes the photo's
 * index, because a printer keeps that and nothing else about it.
 */
import {
  encodeToBase64,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib';

export class PlaceholderMissingError extends Error {}

/** WebKit paints an image of one pixel as a fill. */
const MIN_WIDTH = 2;
const WIDTH_COUNT = 12;
/** Every placeholder is narrower than any emoji or logo, and none is square. */
const MIN_HEIGHT = MIN_WIDTH + WIDTH_COUNT;

/** The file header, the info header and a palette of two colours. */
const BMP_HEADER_LENGTH = 14 + 40 + 8;
/** At one bit a pixel, a row of up to 32 pixels is one 32-bit word. */
const BMP_ROW_LENGTH = 4;

/** Returns the data URI of a black BMP. */
export function createPhotoPlaceholder(photoIndex: number): string {
  const width = MIN_WIDTH + (photoIndex % WIDTH_COUNT);
  const height = MIN_HEIGHT + Math.floor(photoIndex / WIDTH_COUNT);
  const bytes = new Uint8Array(BMP_HEADER_LENGTH + height * BMP_ROW_LENGTH);
  const view = new DataView(bytes.buffer);
  view.setUint16(0, 0x424d); // "BM"
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, BMP_HEADER_LENGTH, true); // Pixel offset
  view.setUint32(14, 40, true); // Info header length
  view.setUint32(18, width, true);
  view.setUint32(22, height, true);
  view.setUint16(26, 1, true); // Planes
  view.setUint16(28, 1, true); // Bits per pixel
  return `data:image/bmp;base64,${encodeToBase64(bytes)}`;
}

/** Returns the `photoIndex` of a printed placeholder, or null for any other object. */
function getPlaceholderIndex(object: PDFObject | undefined): number | null {
  if (!(object instanceof PDFStream)) return null;
  const { dict } = object;
  if (dict.lookup(PDFName.of('Subtype')) !== PDFName.of('Image')) return null;
  const column = dict.lookup(PDFName.of('Width'), PDFNumber).asNumber() - MIN_WIDTH;
  const row = dict.lookup(PDFName.of('Height'), PDFNumber).asNumber() - MIN_HEIGHT;
  return column >= 0 && column < WIDTH_COUNT && row >= 0 ? row * WIDTH_COUNT + column : null;
}

/** Returns the dictionary in which a page or a form names its images. */
function getXObjects(object: PDFObject): PDFDict | undefined {
  const dict = object instanceof PDFStream ? object.dict : object;
  if (!(dict instanceof PDFDict)) return undefined;
  return dict.lookupMaybe(PDFName.of('Resources'), PDFDict)?.lookupMaybe(PDFName.of('XObject'), PDFDict);
}

/** Points each use of a placeholder in `context` at the item of `photoRefs` with its index. */
export function replacePlaceholders(context: PDFContext, photoRefs: readonly PDFRef[]): void {
  const unusedRefs = new Set(photoRefs);
  for (const xObjects of context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => getXObjects(object) ?? [])) {
    for (const name of xObjects.keys()) {
      const photoRef = photoRefs[getPlaceholderIndex(xObjects.lookup(name)) ?? -1];
      if (!photoRef) continue;
      xObjects.set(name, photoRef);
      unusedRefs.delete(photoRef);
    }
  }
  if (unusedRefs.size > 0) {
    throw new PlaceholderMissingError(
      `The printed part lacks ${unusedRefs.size} of ${photoRefs.length} placeholders`,
    );
  }
}
