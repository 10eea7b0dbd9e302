import { DIRECTORIES } from '../../constants/directories';
import { putDerivedImage } from '../../db/queries/derivedImages';
import {
  getDerivedImageFile,
  IMAGE_VARIANTS,
  STORED_VARIANTS,
  type ImageVariant,
} from '../../domain/derivedImages';
import type { AnnotatedPhoto, ImageFile } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';
import { assertOriginalExists, decodePhoto } from './decodePhoto';
import { createDrawingContext } from './drawing/DrawingContext';
import { encodeMarkedUpImage } from './encodeMarkedUpImage';
import { enqueueRender, type RenderPriority } from './renderQueue';

interface RenderOptions {
  priority?: RenderPriority;
  /** Drops the request if it has not started, as when its frame has scrolled away. */
  signal?: AbortSignal;
}

async function writeFileAtomically(context: ServiceContext, path: string, bytes: Uint8Array): Promise<void> {
  const temporaryPath = `${DIRECTORIES.temporary}/${context.createId()}.jpg`;
  await context.fileStore.writeFile(temporaryPath, bytes);
  await context.fileStore.moveFile(temporaryPath, path);
}

async function renderVariants(
  context: ServiceContext,
  photo: AnnotatedPhoto,
  variants: readonly ImageVariant[],
): Promise<void> {
  const drawing = await createDrawingContext(context.graphics, photo);
  const longEdge = Math.max(...variants.map((variant) => IMAGE_VARIANTS[variant].longEdge));
  const image = await decodePhoto(context, photo, longEdge);
  try {
    for (const variant of variants) {
      const { filePath, ...size } = getDerivedImageFile(photo, variant);
      const { quality } = IMAGE_VARIANTS[variant];
      const bytes = encodeMarkedUpImage(drawing, image, photo.shapes, { ...size, quality });
      await writeFileAtomically(context, filePath, bytes);
    }
  } finally {
    image.dispose();
  }
}

/**
 * Returns an upright JPEG of a saved or draft photo with its markup drawn in, and renders it first if needed.
 * Throws an `AppError` with the code `photoMissing` or `photoUnreadable` for a bad original. It writes to the
 * database, so it must not be called inside `database.read` or `database.write`.
 */
export async function ensureDerivedImage(
  context: ServiceContext,
  photo: AnnotatedPhoto,
  variant: ImageVariant,
  { priority = 'export', signal }: RenderOptions = {},
): Promise<ImageFile> {
  const file = getDerivedImageFile(photo, variant);
  const isRendered = async (): Promise<boolean> =>
    Boolean(await context.fileStore.getFileSize(file.filePath));

  await assertOriginalExists(context, photo);
  if (await isRendered()) return file;
  await enqueueRender(context.graphics, priority, async () => {
    if (signal?.aborted) throw new Error(`Rendering "${file.filePath}" was aborted`);
    if (await isRendered()) return;
    const isStored = STORED_VARIANTS.includes(variant);
    // The row precedes its files, so that a kill between them leaves no file that the job cannot find.
    if (isStored) await context.database.write((connection) => putDerivedImage(connection, photo));
    await renderVariants(context, photo, isStored ? STORED_VARIANTS : [variant]);
  });
  return file;
}
