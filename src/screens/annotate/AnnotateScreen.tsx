import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { getDraft } from '../../db/queries/drafts';
import { getAnnotatedPhoto } from '../../db/queries/photos';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { setDraftPhotoShapes } from '../../services/capture/editDraft';
import { saveMarkup } from '../../services/photos/saveMarkup';
import { MarkupEditor } from './MarkupEditor';

export function AnnotateScreen({ route }: RootScreenProps<'Annotate'>): ReactElement {
  const { source, photoId } = route.params;
  // The editor keeps the shapes that it starts with, so each route needs a result that is not from the cache.
  const photoQuery = useDatabaseQuery({
    queryKey: ['markupEditorPhoto', route.key, source, photoId],
    tables: [],
    query: async (connection) =>
      source === 'draft'
        ? ((await getDraft(connection)).photos.find(({ id }) => id === photoId) ?? null)
        : getAnnotatedPhoto(connection, photoId),
  });

  if (photoQuery.data) {
    const saveShapes = source === 'draft' ? setDraftPhotoShapes : saveMarkup;
    return <MarkupEditor key={photoId} photo={photoQuery.data} saveShapes={saveShapes} />;
  }
  return (
    <Screen tone="dark">
      <ScreenHeader title="Mark up" leading={photoQuery.isPending ? 'none' : 'close'} isDark />
      <QueryBoundary query={photoQuery} errorMessage="Couldn’t open this photo." isDark>
        {() => <EmptyState icon={ImageOff} message="This photo has been removed." isDark />}
      </QueryBoundary>
    </Screen>
  );
}
