import type { CachedImage } from '../../src/platform/CachedImage';
import { fetchBlob } from './fetchBlob';

const SAMPLE_PHOTOS_URL = '/preview-api/sample-photos';

const fetchedPhotos = new Map<string, Promise<CachedImage>>();
let namesPromise: Promise<string[]> | undefined;
let currentIndex = 0;

async function fetchSamplePhoto(name: string): Promise<CachedImage> {
  const blob = await fetchBlob(`${SAMPLE_PHOTOS_URL}/${encodeURIComponent(name)}`);
  const { width, height } = await createImageBitmap(blob);
  return { uri: URL.createObjectURL(blob), width, height };
}

/** `index` wraps around. */
export async function getSamplePhoto(index: number): Promise<CachedImage> {
  namesPromise ??= fetchBlob(SAMPLE_PHOTOS_URL).then(
    async (blob) => JSON.parse(await blob.text()) as string[],
  );
  const names = await namesPromise;
  const name = names[index % names.length] ?? '';
  const photo = fetchedPhotos.get(name) ?? fetchSamplePhoto(name);
  fetchedPhotos.set(name, photo);
  return photo;
}

/** Returns the photo that the camera points at. */
export function getCurrentSamplePhoto(): Promise<CachedImage> {
  return getSamplePhoto(currentIndex);
}

/** Returns the current photo and points the camera at the next. */
export function takeSamplePhoto(): Promise<CachedImage> {
  return getSamplePhoto(currentIndex++);
}
