import { chromium } from '@playwright/test';

import { appendPageRule, type PrintRequest } from '../../src/platform/Printer';
import { getChromiumLaunchOptions } from './chromium';

const PRINT_TIMEOUT_MS = 120_000;

/** The reserved `.invalid` domain never resolves; the route below answers for it. */
const DOCUMENT_URL = 'http://print.invalid/';
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; sandbox";

/** Returns the PDF of `request`. The page runs no script and can load only data URIs. */
export async function printWithChromium(request: PrintRequest): Promise<Uint8Array> {
  const { executablePath, args } = getChromiumLaunchOptions();
  const browser = await chromium.launch({
    executablePath,
    // Preconnect and DNS prefetch hints bypass both the policy and the route.
    args: [...args, '--host-resolver-rules=MAP * ~NOTFOUND'],
    // Chromium's sandbox cannot start as root.
    chromiumSandbox: process.getuid?.() !== 0,
  });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**', (route) =>
      route.request().url() === DOCUMENT_URL
        ? route.fulfill({
            body: appendPageRule(request),
            contentType: 'text/html; charset=utf-8',
            headers: { 'Content-Security-Policy': CONTENT_SECURITY_POLICY },
          })
        : route.abort(),
    );
    await page.goto(DOCUMENT_URL, { timeout: PRINT_TIMEOUT_MS });
    return await page.pdf({ format: request.paperSize, printBackground: true });
  } finally {
    await browser.close();
  }
}
