import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PhotoImage } from '../../components/photos/PhotoImage';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Sheet } from '../../components/ui/Sheet';
import { radii } from '../../constants/theme';
import type { AnnotatedPhoto } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { removeDraftPhoto } from '../../services/capture/editDraft';

const MAX_WINDOW_FRACTION = 0.5;

interface DraftPhotoSheetProps {
  photo: AnnotatedPhoto;
  title: string;
  onClose: () => void;
}

/** Shows a draft photo large enough to judge it. */
export function DraftPhotoSheet({ photo, title, onClose }: DraftPhotoSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const removal = useServiceMutation(removeDraftPhoto, { onSuccess: onClose });

  function openAnnotate(): void {
    onClose();
    navigation.navigate('Annotate', { source: 'draft', photoId: photo.id });
  }

  const imageHeight = Math.min(height * MAX_WINDOW_FRACTION, (width * photo.height) / photo.width);
  const buttons = (
    <ButtonRow>
      <Button
        label="Remove"
        accessibilityLabel="Remove photo"
        variant="secondary"
        onPress={() => removal.mutate(photo.id)}
      />
      <Button label="Mark up" icon={Pencil} onPress={openAnnotate} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <PhotoImage
        photo={photo}
        variant="report"
        contentFit="contain"
        style={[styles.image, { height: imageHeight }]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.card },
});
