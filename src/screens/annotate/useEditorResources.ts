import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useReducer, useState } from 'react';

import { AppError } from '../../domain/errors';
import type { AnnotatedPhoto } from '../../domain/records';
import { useServiceContext } from '../../hooks/useServiceContext';
import { decodePhoto } from '../../services/photos/decodePhoto';
import { createDrawingContext, type DrawingContext } from '../../services/photos/drawing/DrawingContext';
import { subscribeToMediaArrivals } from '../../services/photos/mediaArrivals';
import { enqueueRender } from '../../services/photos/renderQueue';
import type { ServiceContext } from '../../services/ServiceContext';

/** Sharp at about twice the fitted size, for 17 MB of pixels. */
const EDITOR_LONG_EDGE = 2400;

export interface EditorResources {
  image: SkImage;
  drawing: DrawingContext;
}

interface ResourceState {
  resources?: EditorResources;
  error?: unknown;
}

function loadResources(context: ServiceContext, photo: AnnotatedPhoto): Promise<EditorResources> {
  return enqueueRender(context.graphics, 'interactive', async () => ({
    drawing: await createDrawingContext(context.graphics, photo),
    image: await decodePhoto(context, photo, EDITOR_LONG_EDGE),
  }));
}

/** Loads the photo without its markup. It is not a query, because the image must be disposed on unmount. */
export function useEditorResources(photo: AnnotatedPhoto): ResourceState {
  const context = useServiceContext();
  const [state, setState] = useState<ResourceState>({});
  const [attemptCount, retryLoad] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isMounted = true;
    const loading = loadResources(context, photo).then(
      (resources): ResourceState => ({ resources }),
      (error: unknown): ResourceState => {
        if (!(error instanceof AppError)) context.logError(error);
        return { error };
      },
    );
    void loading.then((result) => {
      if (isMounted) setState(result);
    });
    return () => {
      isMounted = false;
      void loading.then(({ resources }) => resources?.image.dispose());
    };
  }, [context, photo, attemptCount]);

  const hasFailed = state.error !== undefined;
  useEffect(() => {
    if (!hasFailed) return;
    return subscribeToMediaArrivals(context, (filePath = photo.filePath) => {
      if (filePath === photo.filePath) retryLoad();
    });
  }, [context, photo.filePath, hasFailed]);

  return state;
}
