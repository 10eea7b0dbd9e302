import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getDerivedImageKey, type ImageVariant } from '../domain/derivedImages';
import type { AnnotatedPhoto, ImageFile } from '../domain/records';
import { logUnexpectedError } from '../services/logUnexpectedError';
import { ensureDerivedImage } from '../services/photos/ensureDerivedImage';
import { subscribeToFileArrival } from '../services/photos/mediaArrivals';
import { useServiceContext } from './useServiceContext';

/** Loads a derived image ahead of exports and background work, and again when its original arrives. */
export function useDerivedImage(photo: AnnotatedPhoto, variant: ImageVariant): UseQueryResult<ImageFile> {
  const context = useServiceContext();
  const query = useQuery({
    queryKey: ['derivedImage', getDerivedImageKey(photo), variant],
    queryFn: ({ signal }) =>
      ensureDerivedImage(context, photo, variant, { priority: 'visible', signal }).catch((error: unknown) => {
        if (!signal.aborted) logUnexpectedError(context, error);
        throw error;
      }),
    // Each mount checks the file again, because the background job deletes those of replaced markup.
    staleTime: 0,
  });

  const { refetch } = query;
  useEffect(
    () => subscribeToFileArrival(context, photo.filePath, () => void refetch()),
    [context, photo.filePath, refetch],
  );
  return query;
}
