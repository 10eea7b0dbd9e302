import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { registerCleanup } from './cleanup';

/** Creates a directory that `runCleanups` deletes. The space in its name exercises URI encoding. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'snagwren test-'));
  registerCleanup(() => {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  });
  return directory;
}
