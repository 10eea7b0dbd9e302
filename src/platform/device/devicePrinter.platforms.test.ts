import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createDevicePrinter, PRINT_TIMEOUT_MS } from './devicePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const REQUEST = { html: '<p>Gutter</p>', paperSize: 'a4', margins: { top: 1, right: 2, bottom: 3, left: 4 } };

beforeEach(() => {
  jest.useFakeTimers();
  printToFileAsync.mockReset().mockResolvedValue({ uri: 'file:///cache/Print/a.pdf' });
});

afterEach(() => jest.useRealTimers());

test('passes margins as an option on iOS and as CSS on Android', async () => {
  await createDevicePrinter().printHtml(REQUEST);

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: REQUEST.html, margins: REQUEST.margins },
      android: { html: `${REQUEST.html}<style>@page { margin: 1pt 2pt 3pt 4pt; }</style>`, textZoom: 100 },
    }),
  });
});

test('a second request waits for the first', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => undefined));
  const printer = createDevicePrinter();

  void printer.printHtml(REQUEST);
  void printer.printHtml(REQUEST);
  await jest.advanceTimersByTimeAsync(1000);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

test('a request that never answers times out and frees the printer', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => undefined));
  const printer = createDevicePrinter();

  const results = Promise.allSettled([printer.printHtml(REQUEST), printer.printHtml(REQUEST)]);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

  expect(await results).toMatchObject([
    { reason: { message: expect.stringContaining('did not settle') } },
    { value: 'file:///cache/Print/a.pdf' },
  ]);
});
