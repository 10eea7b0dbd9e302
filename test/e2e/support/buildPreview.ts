import type { FullConfig } from '@playwright/test';

/** Builds the bundle before the first test, whose timeout would not cover a cold build. */
export default async function buildPreview({ webServer }: FullConfig): Promise<void> {
  const response = await fetch(new URL('/dev/preview/index.bundle?platform=web&dev=true', webServer?.url));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview bundle failed to build: ${body.slice(0, 2000)}`);
}
