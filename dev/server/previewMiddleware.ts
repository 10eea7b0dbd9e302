import { readFile } from 'node:fs/promises';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { dirname, join } from 'node:path';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { listSamplePhotoNames, loadSamplePhoto } from '../samplePhotos/loadSamplePhotos';
import { isLocalRequest } from './isLocalRequest';
import { printWithChromium } from './printWithChromium';

const API_PREFIX = '/preview-api/';
const SAMPLE_PHOTO_PREFIX = 'GET sample-photos/';
const MAX_PRINT_REQUEST_BYTES = 64 * 1024 ** 2;

const SQLITE_DIRECTORY = join(
  dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json')),
  'sqlite-wasm/jswasm',
);

const marginSchema = z.number().min(0).max(250);
const printRequestSchema = z.object({
  html: z.string(),
  paperSize: z.enum(['a4', 'letter']),
  margins: z.object({ top: marginSchema, right: marginSchema, bottom: marginSchema, left: marginSchema }),
});

interface Reply {
  status?: number;
  contentType?: string;
  body: Uint8Array | string;
}

async function handlePrintRequest(request: IncomingMessage): Promise<Reply> {
  if (!(Number(request.headers['content-length']) <= MAX_PRINT_REQUEST_BYTES)) {
    return { status: 413, body: `Content-Length must be at most ${MAX_PRINT_REQUEST_BYTES}` };
  }
  const result = printRequestSchema.safeParse(await json(request));
  if (!result.success) return { status: 400, body: z.prettifyError(result.error) };
  return { contentType: 'application/pdf', body: await printWithChromium(result.data) };
}

async function createReply(request: IncomingMessage, route: string): Promise<Reply> {
  if (!isLocalRequest(request))
    return { status: 403, body: 'The preview answers only its own page on localhost' };
  if (route.startsWith(SAMPLE_PHOTO_PREFIX)) {
    const { bytes } = await loadSamplePhoto(decodeURIComponent(route.slice(SAMPLE_PHOTO_PREFIX.length)));
    return { contentType: 'image/jpeg', body: bytes };
  }
  switch (route) {
    case 'POST print':
      return handlePrintRequest(request);
    case 'GET sample-photos':
      return { contentType: 'application/json', body: JSON.stringify(listSamplePhotoNames()) };
    case 'GET canvaskit.wasm':
      return {
        contentType: 'application/wasm',
        body: await readFile(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')),
      };
    case 'GET sqlite3.js':
      return { contentType: 'text/javascript', body: await readFile(join(SQLITE_DIRECTORY, 'sqlite3.js')) };
    case 'GET sqlite3.wasm':
      return {
        contentType: 'application/wasm',
        body: await readFile(join(SQLITE_DIRECTORY, 'sqlite3.wasm')),
      };
    default:
      return { status: 404, body: `Unknown route "${route}"` };
  }
}

function sendReply(
  response: ServerResponse,
  { status = 200, contentType = 'text/plain', body }: Reply,
): void {
  response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

/** Serves what the preview needs from Node, and passes every other request to `metroMiddleware`. */
export function createPreviewMiddleware(metroMiddleware: RequestListener): RequestListener {
  return (request, ...rest) => {
    const { method = '', url = '' } = request;
    if (!url.startsWith(API_PREFIX)) {
      metroMiddleware(request, ...rest);
      return;
    }
    void createReply(request, `${method} ${url.slice(API_PREFIX.length)}`)
      .catch((error: unknown) => ({
        status: (error as Error).name === 'SyntaxError' ? 400 : 500,
        body: String(error),
      }))
      .then((reply) => {
        sendReply(rest[0], reply);
      });
  };
}
