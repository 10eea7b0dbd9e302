import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PhotoImage } from '../../components/photos/PhotoImage';
import { AppPressable } from '../../components/ui/AppPressable';
import { Icon } from '../../components/ui/Icon';
import { colors, radii, spacing } from '../../constants/theme';
import type { DraftContent } from '../../hooks/useDraft';
import { useStores } from '../../hooks/useStores';
import { DraftPhotoSheet } from './DraftPhotoSheet';
import { DraftVoiceChip } from './DraftVoiceChip';

const TILE_SIZE = 60;
const BADGE_ICON_SIZE = 14;

/** The draft's photos and voice note. It scrolls to its end as they are added. */
export function DraftMediaStrip({ draft: { photos, voiceNote } }: { draft: DraftContent }): ReactElement {
  const pendingMedia = useStore(useStores().draft, (state) => state.pendingMedia);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const openIndex = photos.findIndex(({ id }) => id === openPhotoId);
  const openPhoto = photos[openIndex];

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      contentContainerStyle={styles.strip}
    >
      {photos.map((photo, index) => (
        <AppPressable
          key={photo.id}
          label={`Photo ${index + 1}`}
          onPress={() => setOpenPhotoId(photo.id)}
          style={styles.tile}
        >
          <PhotoImage photo={photo} isDark style={StyleSheet.absoluteFill} />
          <View style={styles.badge}>
            <Icon icon={Pencil} color="onDark" size={BADGE_ICON_SIZE} />
          </View>
        </AppPressable>
      ))}
      {pendingMedia.map(({ id, failedWrite }) => (
        <View key={id} aria-hidden style={styles.tile}>
          {failedWrite === null ? (
            <ActivityIndicator color={colors.onDark} />
          ) : (
            <Icon icon={TriangleAlert} color="onDark" />
          )}
        </View>
      ))}
      {voiceNote && <DraftVoiceChip key={voiceNote.id} voiceNote={voiceNote} />}
      {openPhoto && (
        <DraftPhotoSheet
          photo={openPhoto}
          title={`Photo ${openIndex + 1} of ${photos.length}`}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', gap: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.onDark,
    borderRadius: radii.control,
    backgroundColor: colors.darkSurface,
  },
  badge: {
    position: 'absolute',
    end: 2,
    bottom: 2,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.darkControl,
  },
});
