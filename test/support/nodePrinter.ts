import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Printer, PrintRequest } from '../../src/platform/Printer';

export interface NodePrinter extends Printer {
  readonly requests: PrintRequest[];
}

export function createNodePrinter(cacheDirectory: string): NodePrinter {
  const requests: PrintRequest[] = [];
  return {
    requests,
    async printHtml(request) {
      requests.push(request);
      // Playwright takes a second to load, and most tests never print.
      const { printWithChromium } = await import('../../dev/server/printWithChromium');
      const pdfPath = join(cacheDirectory, `${randomUUID()}.pdf`);
      await writeFile(pdfPath, await printWithChromium(request));
      return pathToFileURL(pdfPath).href;
    },
  };
}
