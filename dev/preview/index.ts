import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

import { showMessage } from './showMessage';

async function loadPreview(): Promise<void> {
  // Skia's modules read the CanvasKit global as they load, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => '/preview-api/canvaskit.wasm' });
  const { startPreview } = await import('./startPreview');
  await startPreview();
}

loadPreview().catch((error: unknown) => {
  showMessage(`The preview could not start.\n${String(error)}`);
  throw error;
});
