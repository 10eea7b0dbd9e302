import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { useEffect, useImperativeHandle } from 'react';

import { createGate } from '../../dev/standIns/gate';
import { createStandInRecorder } from '../../dev/standIns/recorder';
import type { CachedImage } from '../../src/platform/CachedImage';
import type { CameraProps } from '../../src/platform/Camera';
import type { Clock } from '../../src/platform/Clock';
import type { PickPhotosOptions } from '../../src/platform/PhotoLibrary';
import { generateJpeg } from './generateJpeg';

const IMAGE_SIZE = { width: 160, height: 120 };

function createNodeCamera(createImage: () => Promise<CachedImage>) {
  const camera = {
    /** While it is closed, a picture is still being written. */
    gate: createGate(),
    isFailing: false,
    renderCount: 0,
    /** Null while the view is unmounted. */
    props: null as CameraProps | null,
  };

  function Camera(props: CameraProps): null {
    const { ref, onReady } = props;
    useImperativeHandle(ref, () => ({
      async takePicture() {
        await camera.gate.waitUntilOpen();
        if (camera.isFailing) throw new Error('The stand-in camera is set to fail');
        return createImage();
      },
    }));
    useEffect(onReady, [onReady]);
    useEffect(() => {
      camera.renderCount += 1;
      camera.props = props;
      return () => {
        camera.props = null;
      };
    });
    return null;
  }

  return { camera, Camera };
}

function createNodePhotoLibrary(createImage: () => Promise<CachedImage>) {
  let selection: number | Error = 1;
  const gate = createGate();
  return {
    /** While it is closed, the picked photos are still being encoded. */
    gate,
    /** Sets how many photos the user picks (0 cancels), or the error that picking ends in. */
    setSelection(nextSelection: number | Error): void {
      selection = nextSelection;
    },
    async pickPhotos({ maxCount }: PickPhotosOptions): Promise<CachedImage[]> {
      await gate.waitUntilOpen();
      if (selection instanceof Error) throw selection;
      return Promise.all(Array.from({ length: Math.min(selection, maxCount) }, createImage));
    },
  };
}

/** The camera, the photo library and the recorder. Each writes real files to `cacheDirectory`. */
export function createNodeMediaStandIns(clock: Clock, cacheDirectory: string) {
  async function writeCacheFile(content: Uint8Array | string): Promise<string> {
    const path = join(cacheDirectory, randomUUID());
    await writeFile(path, content);
    return pathToFileURL(path).href;
  }
  const createImage = async (): Promise<CachedImage> => ({
    ...IMAGE_SIZE,
    uri: await writeCacheFile(await generateJpeg(IMAGE_SIZE)),
  });

  return {
    ...createNodeCamera(createImage),
    photoLibrary: createNodePhotoLibrary(createImage),
    recorder: createStandInRecorder(clock, () => writeCacheFile(`audio ${randomUUID()}`)),
  };
}
