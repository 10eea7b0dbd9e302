import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredFrame } from '../../components/photos/MeasuredFrame';
import { ToolButton } from '../../components/photos/ToolButton';
import { ToolPanel } from '../../components/photos/ToolPanel';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { FindingPhoto } from '../../db/queries/photos';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDerivedImage } from '../../hooks/useDerivedImage';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { removePhoto } from '../../services/findings/removePhoto';
import { sharePhoto } from '../../services/photos/sharePhoto';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  photos: readonly FindingPhoto[];
  /** The one of `photos` that is on screen. */
  photo: FindingPhoto;
  onSelectPhoto: (photo: FindingPhoto) => void;
}

export function PhotoViewer({ photos, photo, onSelectPhoto }: PhotoViewerProps): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isUnavailable = useDerivedImage(photo, 'report').isError;
  const sharing = useServiceMutation(sharePhoto, { errorMessage: 'Couldn’t share this photo. Try again.' });
  const index = photos.indexOf(photo);

  function selectIndex(nextIndex: number): void {
    const nextPhoto = photos[nextIndex];
    if (nextPhoto !== undefined) onSelectPhoto(nextPhoto);
  }

  const removal = useServiceMutation(
    (context, { id }: { id: string; neighbor: FindingPhoto | undefined }) => removePhoto(context, id),
    {
      errorMessage: 'Couldn’t remove this photo. Try again.',
      onSuccess: (_, { neighbor }) =>
        neighbor === undefined ? navigation.goBack() : onSelectPhoto(neighbor),
    },
  );

  const actions = (
    <ToolPanel>
      <View style={styles.actions}>
        <ToolButton
          icon={Pencil}
          label="Mark up"
          disabled={isUnavailable}
          onPress={() => navigation.navigate('Annotate', { source: 'finding', photoId: photo.id })}
        />
        <ToolButton
          icon={Share}
          label="Share"
          disabled={isUnavailable || sharing.isPending}
          onPress={() => sharing.mutate({ findingId: photo.findingId, photo, photoNumber: index + 1 })}
        />
        <ToolButton
          icon={Trash2}
          label="Remove"
          disabled={removal.isPending}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </View>
    </ToolPanel>
  );
  const pageButtons = (
    <>
      <IconButton
        icon={ChevronLeft}
        label="Previous photo"
        variant="ghostDark"
        isDirectional
        disabled={index === 0}
        onPress={() => selectIndex(index - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next photo"
        variant="ghostDark"
        isDirectional
        disabled={index === photos.length - 1}
        onPress={() => selectIndex(index + 1)}
      />
    </>
  );

  return (
    <Screen tone="dark" footer={actions}>
      <ScreenHeader
        title={photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : 'Photo'}
        leading="close"
        right={photos.length > 1 && pageButtons}
        isDark
      />
      <MeasuredFrame>
        {(frame) => <PhotoPager photos={photos} photo={photo} frame={frame} onSelectIndex={selectIndex} />}
      </MeasuredFrame>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove this photo?"
          message="The photo and its markup are removed from the finding. This can’t be undone."
          confirmLabel="Remove photo"
          isDestructive
          onConfirm={() => {
            setIsConfirmingRemoval(false);
            removal.mutate({ id: photo.id, neighbor: photos[index + 1] ?? photos[index - 1] });
          }}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
