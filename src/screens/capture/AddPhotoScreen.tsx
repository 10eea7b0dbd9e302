import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraLayout } from '../../components/camera/CameraLayout';
import { CameraPlaceholder } from '../../components/camera/CameraPlaceholder';
import { ImportButton } from '../../components/camera/ImportButton';
import { ShutterButton } from '../../components/camera/ShutterButton';
import { Chip } from '../../components/ui/Chip';
import { sizes, spacing } from '../../constants/theme';
import { getFindingPhotos } from '../../db/queries/photos';
import { assertPhotoCountAllowed } from '../../domain/mediaLimits';
import { useCamera } from '../../hooks/useCamera';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import type { RootScreenProps } from '../../navigation/routes';
import type { CachedImage } from '../../platform/CachedImage';
import { addPhotos } from '../../services/findings/addPhotos';

/** Takes one photo, or imports several, for a saved finding, and then closes. */
export function AddPhotoScreen({ navigation, route: { params } }: RootScreenProps<'AddPhoto'>): ReactElement {
  const camera = useCamera();
  const { data: photoCount = 0 } = useDatabaseQuery({
    queryKey: ['photoCount', params.findingId],
    tables: ['photos'],
    query: async (connection) => (await getFindingPhotos(connection, [params.findingId])).length,
  });

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const addition = useServiceMutation(
    async (context, getImages: () => Promise<CachedImage[]>) => {
      assertPhotoCountAllowed(photoCount + 1);
      const images = await getImages();
      if (images.length === 0) return;
      await addPhotos(context, params, images);
      closeScreen();
    },
    { errorMessage: 'Couldn’t add the photo. Free up some space and try again.' },
  );

  return (
    <CameraLayout
      camera={camera}
      title={
        <Chip
          variant="dark"
          label={params.reinspectionResultId === undefined ? 'Add a photo' : 'Add a follow-up photo'}
        />
      }
      placeholder={
        <CameraPlaceholder icon={ImagePlus} message="You can still add a photo from your library." />
      }
      // A photo in progress closes the screen itself, once it is stored.
      onClose={addition.isPending ? () => undefined : closeScreen}
    >
      <View style={styles.controls}>
        <View style={styles.spacer} />
        {camera.problem === null && (
          <ShutterButton
            disabled={!camera.isReady || addition.isPending}
            onPress={() => addition.mutate(async () => [await camera.takePicture()])}
          />
        )}
        <ImportButton photoCount={photoCount} onImport={addition.mutate} />
      </View>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: spacing.md,
  },
  spacer: { width: sizes.touchTarget },
});
