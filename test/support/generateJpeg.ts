import sharp from 'sharp';

interface JpegOptions {
  /** Stored size in pixels, before `orientation` is applied. */
  width?: number;
  height?: number;
  /** Any CSS colour. */
  color?: string;
  /** EXIF orientation, 1 to 8. */
  orientation?: number;
}

export async function generateJpeg({
  width = 160,
  height = 120,
  color = 'gray',
  orientation,
}: JpegOptions = {}): Promise<Uint8Array> {
  const image = sharp({ create: { width, height, channels: 3, background: color } }).jpeg();
  return new Uint8Array(await (orientation ? image.withMetadata({ orientation }) : image).toBuffer());
}
