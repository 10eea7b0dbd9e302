import { Mutex } from 'async-mutex';
import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { CachedImage } from '../CachedImage';
import type { CameraProps } from '../Camera';
import { JPEG_QUALITY } from '../PhotoLibrary';
import { rejectAfterTimeout } from './rejectAfterTimeout';

const SENSOR_ASPECT_RATIO = 4 / 3;
/** Android defaults to its largest size, which can be 200 MP. It falls back to the nearest size below this. */
const ANDROID_PICTURE_SIZE = '4032x3024';
/** Android never answers a request that arrives while the camera is being unbound. */
const PICTURE_TIMEOUT_MS = 15_000;
/** The library takes zoom relative to the lens's maximum, which it does not report. These are typical. */
const TYPICAL_MAX_ZOOM = { ios: 128, android: 8 };

/** iOS zooms to `max ** zoom`, and Android to `max * zoom`. */
function getLibraryZoom(zoomFactor: number): number {
  if (zoomFactor <= 1) return 0;
  return Platform.OS === 'ios'
    ? Math.log(zoomFactor) / Math.log(TYPICAL_MAX_ZOOM.ios)
    : zoomFactor / TYPICAL_MAX_ZOOM.android;
}

/** iOS crops the photo to the view's aspect ratio, so the view has the sensor's and covers the window. */
function getCoveringFrame(width: number, height: number): ViewStyle {
  const longEdge = Math.max(width, height, Math.min(width, height) * SENSOR_ASPECT_RATIO);
  const shortEdge = longEdge / SENSOR_ASPECT_RATIO;
  return height >= width ? { width: shortEdge, height: longEdge } : { width: longEdge, height: shortEdge };
}

async function takePicture(cameraView: CameraView | null): Promise<CachedImage> {
  if (cameraView === null) throw new Error('takePicture was called after the camera view unmounted');
  // Android rotates the pixels upright only when `exif` and `skipProcessing` are false.
  const request = cameraView.takePictureAsync({ quality: JPEG_QUALITY, exif: false, skipProcessing: false });
  const { uri, width, height } = await rejectAfterTimeout(request, PICTURE_TIMEOUT_MS, 'takePictureAsync');
  // iOS resolves without a `uri` when it cannot write the file, as on a full disk.
  if (!uri) throw new Error('takePictureAsync resolved without a uri');
  return { uri, width, height };
}

export function DeviceCamera({ ref, isTorchOn, zoomFactor, onReady, onError }: CameraProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const cameraViewRef = useRef<CameraView>(null);
  const [mutex] = useState(() => new Mutex());
  useImperativeHandle(
    ref,
    () => ({ takePicture: () => mutex.runExclusive(() => takePicture(cameraViewRef.current)) }),
    [mutex],
  );

  return (
    <View style={styles.clip}>
      <CameraView
        ref={cameraViewRef}
        facing="back"
        enableTorch={isTorchOn}
        zoom={getLibraryZoom(zoomFactor)}
        pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZE : undefined}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={onReady}
        onMountError={({ message }) => onError(new Error(`Camera failed to mount: ${message}`))}
        style={getCoveringFrame(width, height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
