import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { getFindingPhotos } from '../../db/queries/photos';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerScreen({ route, navigation }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { findingId, photoId } = route.params;
  const photosQuery = useDatabaseQuery({
    // With the route's key, an earlier visit's cached photos never stand in for the current ones.
    queryKey: ['viewerPhotos', route.key, findingId],
    tables: ['photos', 'annotations'],
    query: (connection) => getFindingPhotos(connection, [findingId]),
  });

  const photos = photosQuery.data ?? [];
  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  if (photo !== undefined) {
    return (
      <PhotoViewer
        photos={photos}
        photo={photo}
        onSelectPhoto={({ id }) => navigation.setParams({ photoId: id })}
      />
    );
  }
  return (
    <Screen tone="dark">
      <ScreenHeader leading="close" isDark />
      <QueryBoundary query={photosQuery} errorMessage="Couldn’t open this photo." isDark>
        {() => <EmptyState icon={ImageOff} message="This finding has no photos." isDark />}
      </QueryBoundary>
    </Screen>
  );
}
