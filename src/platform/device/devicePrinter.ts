import { Mutex } from 'async-mutex';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { appendPageRule, PAPER_SIZES, type Printer, type PrintRequest } from '../Printer';
import { rejectAfterTimeout } from './rejectAfterTimeout';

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
  const result = printToFileAsync(createPrintOptions(request));
  return (await rejectAfterTimeout(result, PRINT_TIMEOUT_MS, 'printToFileAsync')).uri;
}

export function createDevicePrinter(): Printer {
  // Concurrent calls hang on Android.
  const mutex = new Mutex();
  return { printHtml: (request) => mutex.runExclusive(() => printWithTimeout(request)) };
}
