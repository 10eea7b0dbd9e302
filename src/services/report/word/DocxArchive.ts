/**
 * docx packs a document in one synchronous call that hashes and deflates every photo, and searches the whole
 * body once for each. With hundreds of photos that freezes the app for a minute and holds them all in memory.
 *
 * So docx packs only small batches of the body, in which each image's data is its path. This module streams
 * the batches into one `word/document.xml`, then stores the real files uncompressed, one at a time.
 */
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, ZipPassThrough, type ZipInputFile } from 'fflate';

import type { FileStore } from '../../../platform/FileStore';
import { createBufferedFile } from '../BufferedFile';
import type { ReportTask } from '../ReportTask';

export interface DocxArchive {
  /** Appends the body of a packed document. Styles, footer and page setup come from the first. */
  appendBatch(packedDocument: Uint8Array): Promise<void>;
  finish(task: ReportTask): Promise<void>;
}

const DOCUMENT_PATH = 'word/document.xml';
const RELATIONSHIPS_PATH = 'word/_rels/document.xml.rels';
const IMAGE_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/image';
const IMAGE_RELATIONSHIP = /<Relationship Id="(\w+)"[^>]* Target="(media\/[^"]+)"[^>]*>/g;
/** User text cannot match, because its `<` is escaped. */
const DRAWING = /<wp:docPr id="\d+"(.*?)<a:blip r:embed="(\w+)"/gs;

const DEFLATE_METHOD = 8;
const MAX_BLOCK_LENGTH = 0xffff;

/**
 * Holds one chunk in deflate's uncompressed blocks (RFC 1951, 3.2.4). Some readers refuse a streamed entry
 * without that framing, and fflate's level 0 would copy each photo one byte at a time.
 */
class StoredEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Uint8Array<ArrayBuffer>): void {
    for (let start = 0, isLast = false; !isLast; start += MAX_BLOCK_LENGTH) {
      const block = chunk.subarray(start, start + MAX_BLOCK_LENGTH);
      const { length } = block;
      isLast = start + length === chunk.length;
      this.ondata(null, Uint8Array.of(Number(isLast), length, length >> 8, ~length, ~length >> 8), false);
      this.ondata(null, block, isLast);
    }
  }
}

export function createImagePlaceholder(filePath: string): Uint8Array {
  return strToU8(filePath);
}

function getMediaName(filePath: string, imageNumber: number): string {
  return `media/image${imageNumber}${filePath.endsWith('.png') ? '.png' : '.jpg'}`;
}

export function createDocxArchive(fileStore: FileStore, outputPath: string): DocxArchive {
  const file = createBufferedFile(fileStore, outputPath);
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    file.write(chunk);
  });
  const imagePaths: string[] = [];
  let first: { documentEntry: ZipDeflate; documentEnd: string; relationships: string } | undefined;

  function addEntry<Entry extends ZipInputFile>(entry: Entry): Entry {
    zip.add(entry);
    return entry;
  }

  const addXmlEntry = (name: string): ZipDeflate => addEntry(new ZipDeflate(name, { level: 1 }));

  return {
    async appendBatch(packedDocument) {
      const entries = unzipSync(packedDocument);
      const readEntry = (name: string): string => strFromU8(entries[name] ?? new Uint8Array());
      const xml = readEntry(DOCUMENT_PATH);
      const relationships = readEntry(RELATIONSHIPS_PATH);
      const bodyStart = first ? xml.indexOf('<w:body>') + '<w:body>'.length : 0;
      const bodyEnd = xml.lastIndexOf('<w:sectPr');
      const pathsById = new Map(
        [...relationships.matchAll(IMAGE_RELATIONSHIP)].map(([, id, target = '']) => [
          id,
          readEntry(`word/${target}`),
        ]),
      );
      const body = xml.slice(bodyStart, bodyEnd).replace(DRAWING, (_match, between: string, id: string) => {
        const filePath = pathsById.get(id);
        if (!filePath) throw new Error(`Relationship "${id}" has no image placeholder`);
        const imageNumber = imagePaths.push(filePath);
        return `<wp:docPr id="${imageNumber}"${between}<a:blip r:embed="rIdImage${imageNumber}"`;
      });
      if (!first) {
        for (const [name, bytes] of Object.entries(entries)) {
          const isRewritten =
            name === DOCUMENT_PATH || name === RELATIONSHIPS_PATH || name.startsWith('word/media/');
          if (!isRewritten) addXmlEntry(name).push(bytes, true);
        }
        first = {
          documentEntry: addXmlEntry(DOCUMENT_PATH),
          documentEnd: xml.slice(bodyEnd),
          relationships: relationships.replace(IMAGE_RELATIONSHIP, ''),
        };
      }
      first.documentEntry.push(strToU8(body));
      await file.flush();
    },
    async finish(task) {
      if (!first) throw new Error('finish was called before appendBatch');
      first.documentEntry.push(strToU8(first.documentEnd), true);
      const imageRelationships = imagePaths.map(
        (filePath, index) =>
          `<Relationship Id="rIdImage${index + 1}" Type="${IMAGE_TYPE}" Target="${getMediaName(filePath, index + 1)}"/>`,
      );
      const relationships = first.relationships.replace(
        '</Relationships>',
        `${imageRelationships.join('')}</Relationships>`,
      );
      addXmlEntry(RELATIONSHIPS_PATH).push(strToU8(relationships), true);
      for (const [index, filePath] of imagePaths.entries()) {
        await task.checkpoint(index / imagePaths.length);
        addEntry(new StoredEntry(`word/${getMediaName(filePath, index + 1)}`)).push(
          await fileStore.readBytes(filePath),
          true,
        );
        await file.flush();
      }
      zip.end();
      await file.flush();
    },
  };
}
