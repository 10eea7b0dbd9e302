import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { registerCleanup } from '../../test/support/cleanup';
import { isLocalRequest } from './isLocalRequest';
import { createPreviewMiddleware } from './previewMiddleware';

const PRINT_REQUEST = {
  html: '<p>Gutter</p>',
  paperSize: 'a4',
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
};

async function sendRequest(path, { headers = {}, body = undefined } = {}) {
  const server = createServer(createPreviewMiddleware((_request, response) => response.end('Metro')));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  registerCleanup(() => server.close());
  const options = {
    host: '127.0.0.1',
    port: server.address().port,
    agent: false,
    method: body ? 'POST' : 'GET',
    path,
    headers,
  };
  const response = await new Promise((resolve, reject) =>
    request(options, resolve).on('error', reject).end(body),
  );
  return { status: response.statusCode, text: (await buffer(response)).toString('latin1') };
}

test('prints a PDF', async () => {
  const { text } = await sendRequest('/preview-api/print', { body: JSON.stringify(PRINT_REQUEST) });

  expect(text).toMatch(/^%PDF-/);
});

test.each([{ origin: 'https://other.example' }, { origin: 'null' }, { host: 'other.example' }])(
  'refuses a print request with the header %j',
  async (headers) => {
    const { status } = await sendRequest('/preview-api/print', {
      headers,
      body: JSON.stringify(PRINT_REQUEST),
    });

    expect(status).toBe(403);
  },
);

test('a request from another computer is not local', () => {
  expect(
    isLocalRequest({ socket: { remoteAddress: '192.0.2.7' }, headers: { host: 'localhost:8081' } }),
  ).toBe(false);
});

test.each(['{', JSON.stringify({ ...PRINT_REQUEST, paperSize: 'a0' })])(
  'refuses the print request %s',
  async (body) => {
    expect((await sendRequest('/preview-api/print', { body })).status).toBe(400);
  },
);

test('serves no file outside the sample photo directory', async () => {
  const { text } = await sendRequest('/preview-api/sample-photos/..%2FloadSamplePhotos.ts');

  expect(text).toContain('Unknown sample photo');
});

test('passes other requests to Metro', async () => {
  expect((await sendRequest('/index.bundle')).text).toBe('Metro');
});
