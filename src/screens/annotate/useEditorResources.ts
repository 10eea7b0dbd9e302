import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useReducer, useState } from 'react';

import type { AnnotatedPhoto } from '../../domain/records';
import { useServiceContext } from '../../hooks/useServiceContext';
import { logUnexpectedError } from '../../services/logUnexpectedError';
import { decodePhoto } from '../../services/photos/decodePhoto';
import { createDrawingContext, type DrawingContext } from '../../services/photos/drawing/DrawingContext';
import { subscribeToFileArrival } from '../../services/photos/mediaArrivals';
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

/**
 * Loads the photo without its markup. The image is left to the garbage collector, because Skia's canvas can
 * still draw it after unmounting. It is not a query, whose cache would keep it alive.
 */
export function useEditorResources(photo: AnnotatedPhoto): ResourceState {
  const context = useServiceContext();
  const [state, setState] = useState<ResourceState>({});
  const [attemptCount, retryLoad] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isMounted = true;
    loadResources(context, photo).then(
      (resources) => {
        if (isMounted) setState({ resources });
      },
      (error: unknown) => {
        logUnexpectedError(context, error);
        if (isMounted) setState({ error });
      },
    );
    return () => {
      isMounted = false;
    };
  }, [context, photo, attemptCount]);

  const hasFailed = state.error !== undefined;
  useEffect(() => {
    if (!hasFailed) return;
    return subscribeToFileArrival(context, photo.filePath, retryLoad);
  }, [context, photo.filePath, hasFailed]);

  return state;
}
