import { createServer } from 'node:net';

import { PDFDocument } from 'pdf-lib';

import { registerCleanup } from '../../test/support/cleanup';
import { printWithChromium } from './printWithChromium';

const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function printDocument(html, options = {}) {
  const bytes = await printWithChromium({ html, paperSize: 'a4', margins: MARGINS, ...options });
  return PDFDocument.load(new Uint8Array(bytes));
}

test.each([
  ['a4', 595],
  ['letter', 612],
])('prints on %s paper', async (paperSize, expectedWidth) => {
  const pdf = await printDocument('<p>Gutter</p>', { paperSize });

  expect(Math.abs(pdf.getPage(0).getWidth() - expectedWidth)).toBeLessThan(2);
});

test('margins reduce the printable height', async () => {
  const pdf = await printDocument('<div style="height: 700pt"></div>', { margins: { ...MARGINS, top: 200 } });

  expect(pdf.getPageCount()).toBe(2);
});

test('the printed page runs no script', async () => {
  const pdf = await printDocument('<body><script>document.body.style.height = "5000px"</script></body>');

  expect(pdf.getPageCount()).toBe(1);
});

test('the printed page opens no connection', async () => {
  const handleConnection = jest.fn((socket) => socket.destroy());
  const server = createServer(handleConnection);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  registerCleanup(() => server.close());
  const url = `http://127.0.0.1:${server.address().port}/`;

  await printDocument(
    `<link rel="preconnect" href="${url}"><link rel="stylesheet" href="${url}"><img src="${url}"><iframe src="${url}"></iframe>`,
  );

  expect(handleConnection).not.toHaveBeenCalled();
});
