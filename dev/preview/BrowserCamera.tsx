import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { CameraProps } from '../../src/platform/Camera';
import { getCurrentSamplePhoto, takeSamplePhoto } from './samplePhotos';

/** Shows a sample photo as the viewfinder, and moves to the next after each picture. */
export function BrowserCamera({ ref, isTorchOn, zoomFactor, onReady, onError }: CameraProps): ReactElement {
  const [pictureCount, setPictureCount] = useState(0);
  const [uri, setUri] = useState<string | null>(null);

  useImperativeHandle(ref, () => ({
    takePicture() {
      const photo = takeSamplePhoto();
      setPictureCount((count) => count + 1);
      return photo;
    },
  }));

  useEffect(() => {
    getCurrentSamplePhoto().then((photo) => {
      setUri(photo.uri);
      onReady();
    }, onError);
  }, [pictureCount, onReady, onError]);

  const effects = { transform: [{ scale: zoomFactor }], filter: isTorchOn ? 'brightness(1.35)' : undefined };
  return (
    <View style={styles.clip}>
      <View style={[styles.fill, effects]}>
        {uri !== null && <Image source={{ uri }} resizeMode="cover" style={styles.fill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
