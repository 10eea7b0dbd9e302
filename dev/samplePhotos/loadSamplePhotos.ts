import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

export interface SamplePhotoFile {
  /** A JPEG. */
  bytes: Uint8Array;
  /** Upright size in pixels. */
  width: number;
  height: number;
}

function getSamplePhotoDirectory(): string {
  return process.env.SAMPLE_PHOTO_DIRECTORY ?? join(__dirname, 'photos');
}

/** Returns the file names of the committed photos, or of those in `SAMPLE_PHOTO_DIRECTORY` when that is set. */
export function listSamplePhotoNames(): string[] {
  const directory = getSamplePhotoDirectory();
  const names = readdirSync(directory).filter((name) => /\.jpe?g$/i.test(name));
  if (names.length === 0) throw new Error(`SAMPLE_PHOTO_DIRECTORY "${directory}" holds no JPEG`);
  return names.sort();
}

export async function loadSamplePhoto(name: string): Promise<SamplePhotoFile> {
  if (!listSamplePhotoNames().includes(name)) throw new Error(`Unknown sample photo "${name}"`);
  const jpeg = await readFile(join(getSamplePhotoDirectory(), name));
  const { width, height } = (await sharp(jpeg).metadata()).autoOrient;
  return { bytes: new Uint8Array(jpeg), width, height };
}

export function loadSamplePhotos(): Promise<SamplePhotoFile[]> {
  return Promise.all(listSamplePhotoNames().map(loadSamplePhoto));
}
