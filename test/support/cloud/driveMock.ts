/**
 * The Drive requests that react-native-cloud-storage makes, and its Android transfer module as
 * `CloudStorageLocalFileSystemModule.kt` implements it. Import it first. It opens no socket.
 */
import { readFileSync, writeFileSync } from 'node:fs';

import { NativeModules } from 'react-native';

interface DriveFile {
  id: string;
  name: string;
  parents: string[];
  mimeType?: string;
  content: Buffer;
}

interface DriveRequest {
  method?: string;
  headers: Record<string, string>;
  body?: string | Buffer;
}

interface DriveResponse {
  status: number;
  body?: object | Buffer;
}

const QUOTA_BYTES = 15e9;

export const driveState = {
  files: [] as DriveFile[],
  validToken: 'token-1',
  isFull: false,
  /** Answers every file request with this status. Zero is a dropped connection. */
  forcedStatus: null as number | null,
  /** What the transfer module rejects with, after the lookup of the file has succeeded. */
  transferError: null as Error | null,
};

export function resetDrive(): void {
  Object.assign(driveState, {
    files: [],
    validToken: 'token-1',
    isFull: false,
    forcedStatus: null,
    transferError: null,
  });
}

function searchFiles(query: string): DriveFile[] {
  const name = /name = '([^']*)'/.exec(query)?.[1];
  const parentId = /'([^']*)' in parents/.exec(query)?.[1] ?? '';
  return driveState.files.filter(
    (file) => file.parents.includes(parentId) && file.name === (name ?? file.name),
  );
}

function createFile(body: string): DriveFile {
  // A multipart body has the metadata and then the content, each after a blank line.
  const [metadata = body, content = ''] = [...body.matchAll(/\r\n\r\n(.*?)\r\n--foo_bar_baz/gs)].map(
    (match) => match[1],
  );
  const file = {
    ...(JSON.parse(metadata) as DriveFile),
    id: crypto.randomUUID(),
    content: Buffer.from(content),
  };
  driveState.files.push(file);
  return file;
}

function handleRequest(address: string, { method = 'GET', headers, body = '' }: DriveRequest): DriveResponse {
  const { pathname, searchParams } = new URL(address);
  if (headers.Authorization !== `Bearer ${driveState.validToken}`) {
    return { status: 401, body: { error: { status: 'UNAUTHENTICATED', message: 'Invalid Credentials' } } };
  }
  if (pathname.endsWith('/about')) {
    const storageQuota = { limit: String(QUOTA_BYTES), usage: String(driveState.isFull ? QUOTA_BYTES : 0) };
    return { status: 200, body: { storageQuota } };
  }
  if (driveState.forcedStatus === 0) throw new TypeError('Network request failed');
  if (driveState.forcedStatus !== null) return { status: driveState.forcedStatus };
  if (driveState.isFull && pathname.startsWith('/upload')) return { status: 403 };
  if (method === 'POST') return { status: 200, body: { id: createFile(body.toString()).id } };
  if (pathname.endsWith('/files'))
    return { status: 200, body: { files: searchFiles(searchParams.get('q') ?? '') } };

  const file = driveState.files.find(({ id }) => pathname.endsWith(`/${id}`));
  if (!file) return { status: 404 };
  if (method === 'PATCH') file.content = Buffer.from(body);
  if (method === 'DELETE') driveState.files = driveState.files.filter((other) => other !== file);
  return { status: method === 'DELETE' ? 204 : 200, body: method === 'GET' ? file.content : {} };
}

function transferFile(direction: string, address: string, request: DriveRequest): DriveResponse['body'] {
  if (driveState.transferError !== null) throw driveState.transferError;
  const { status, body } = handleRequest(address, request);
  if (status === 200) return body;
  const error = new Error(`${direction} error for path ${address}: HTTP ${status}: `);
  throw Object.assign(error, { code: 'ERR_NETWORK_ERROR' });
}

export async function fetchFromDrive(address: unknown, request: unknown): Promise<Response> {
  const { status, body = {} } = handleRequest(address as string, request as DriveRequest);
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  const response = {
    ok: status < 300,
    status,
    text: async () => text,
    json: async (): Promise<unknown> => JSON.parse(text),
  };
  return response as Response;
}

NativeModules.CloudStorageLocalFileSystem = {
  uploadFile(localPath: string, address: string, options: DriveRequest) {
    transferFile('Upload', address, { ...options, body: readFileSync(localPath) });
  },
  downloadFile(address: string, localPath: string, options: DriveRequest) {
    writeFileSync(localPath, transferFile('Download', address, options) as Buffer);
  },
};
