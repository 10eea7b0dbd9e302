import { PDFRawStream, type PDFObject, type PDFRef } from 'pdf-lib';

import type { BufferedFile } from '../BufferedFile';

/** Writes PDF objects to a file as they come. pdf-lib's own writer needs the whole document in memory, twice. */
export interface PdfFileWriter {
  writeObject(ref: PDFRef, object: PDFObject): void;
  /** Ends the file. Every object number from 1 up must have been written. */
  writeTrailer(catalogRef: PDFRef, infoRef: PDFRef): void;
}

/** The comment of high bytes tells mail programs that the file is binary. */
const HEADER = '%PDF-1.7\n%\u00e2\u00e3\u00cf\u00d3\n';

function serializeObject(object: PDFObject): Uint8Array {
  const bytes = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return bytes;
}

export function createPdfFileWriter(file: BufferedFile): PdfFileWriter {
  const offsets: number[] = [];
  const encoder = new TextEncoder();

  function writeText(text: string): void {
    file.write(encoder.encode(text));
  }

  writeText(HEADER);
  return {
    writeObject(ref, object) {
      offsets[ref.objectNumber - 1] = file.getSize();
      writeText(`${ref.objectNumber} 0 obj\n`);
      if (object instanceof PDFRawStream) {
        // pdf-lib would copy a photo one byte at a time, which is slow in an interpreter.
        object.updateDict();
        file.write(serializeObject(object.dict));
        writeText('\nstream\n');
        file.write(object.contents);
        writeText('\nendstream');
      } else {
        file.write(serializeObject(object));
      }
      writeText('\nendobj\n');
    },
    writeTrailer(catalogRef, infoRef) {
      const tableOffset = file.getSize();
      const size = offsets.length + 1;
      const entries = offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`);
      writeText(`xref\n0 ${size}\n0000000000 65535 f \n${entries.join('')}`);
      writeText(`trailer\n<< /Size ${size} /Root ${catalogRef.tag} /Info ${infoRef.tag} >>\n`);
      writeText(`startxref\n${tableOffset}\n%%EOF\n`);
    },
  };
}
