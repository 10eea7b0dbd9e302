import type { Printer } from '../../src/platform/Printer';
import { fetchBlob } from './fetchBlob';

export const browserPrinter: Printer = {
  async printHtml(request) {
    const pdf = await fetchBlob('/preview-api/print', { method: 'POST', body: JSON.stringify(request) });
    return URL.createObjectURL(pdf);
  },
};
