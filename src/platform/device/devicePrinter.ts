import { Mutex } from 'async-mutex';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { appendPageRule, PAPER_SIZES, type Printer, type PrintRequest } from '../Printer';

export const PRINT_TIMEOUT_MS = 120_000;

function createPrintOptions(request: PrintRequest): FilePrintOptions {
  const paperSize = PAPER_SIZES[request.paperSize];
  // Android ignores `margins`, and scales text by the system font size unless `textZoom` is set.
  return Platform.OS === 'android'
    ? { ...paperSize, html: appendPageRule(request), textZoom: 100 }
    : { ...paperSize, html: request.html, margins: request.margins };
}

/** A web view whose renderer process was killed never answers. */
async function printWithTimeout(request: PrintRequest): Promise<string> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`));
    }, PRINT_TIMEOUT_MS);
  });
  try {
    const { uri } = await Promise.race([printToFileAsync(createPrintOptions(request)), timeout]);
    return uri;
  } finally {
    clearTimeout(timer);
  }
}

export function createDevicePrinter(): Printer {
  // Concurrent calls hang on Android.
  const mutex = new Mutex();
  return { printHtml: (request) => mutex.runExclusive(() => printWithTimeout(request)) };
}
