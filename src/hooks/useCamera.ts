import { useCallback, useRef, useState } from 'react';

import { AppError } from '../domain/errors';
import type { CachedImage } from '../platform/CachedImage';
import type { CameraHandle, CameraProps } from '../platform/Camera';
import { useIsLocked } from './useIsLocked';
import { useIsScreenFocused } from './useIsScreenFocused';
import { usePermission } from './usePermission';
import { useServiceContext } from './useServiceContext';

const ZOOM_FACTORS = [1, 2, 4] as const;

export type CameraProblem = 'permissionAskable' | 'permissionDenied' | 'failed';

export interface CameraControl {
  /** Why there is no camera, or null. */
  problem: CameraProblem | null;
  /** Asks for the permission, opens the system settings or starts the camera again, as `problem` needs. */
  resolveProblem: () => void;
  isMounted: boolean;
  isReady: boolean;
  viewProps: CameraProps;
  toggleTorch: () => void;
  selectNextZoom: () => void;
  takePicture: () => Promise<CachedImage>;
}

/** The state of a screen's camera. The view is mounted only while the screen shows, or a picture is unfinished. */
export function useCamera(): CameraControl {
  const { haptics, logError } = useServiceContext();
  const permission = usePermission('camera');
  const isFocused = useIsScreenFocused();
  const isLocked = useIsLocked();
  const ref = useRef<CameraHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [pendingPictureCount, setPendingPictureCount] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomFactor, setZoomFactor] = useState<number>(ZOOM_FACTORS[0]);

  const isNeeded = (isFocused && !isLocked) || pendingPictureCount > 0;
  const isMounted = isNeeded && permission.status === 'granted' && state !== 'failed';
  if (!isMounted && state === 'ready') setState('starting');

  const onReady = useCallback(() => setState('ready'), []);
  const onError = useCallback(
    (error: Error) => {
      logError(error);
      setState('failed');
    },
    [logError],
  );

  function getProblem(): CameraProblem | null {
    if (permission.status === 'denied') return 'permissionDenied';
    if (permission.status === 'askable') return 'permissionAskable';
    return state === 'failed' ? 'failed' : null;
  }

  async function takePicture(): Promise<CachedImage> {
    haptics.playFeedback('impact');
    setPendingPictureCount((count) => count + 1);
    try {
      if (ref.current === null) throw new Error('The camera view is not mounted');
      return await ref.current.takePicture();
    } catch (cause) {
      throw new AppError('pictureFailed', 'The camera did not deliver a picture', {
        userMessage: 'Couldn’t take the photo. Check that the phone has free space, and try again.',
        cause,
      });
    } finally {
      setPendingPictureCount((count) => count - 1);
    }
  }

  const problem = getProblem();
  return {
    problem,
    resolveProblem: problem === 'failed' ? () => setState('starting') : permission.requestPermission,
    isMounted,
    isReady: state === 'ready',
    viewProps: { ref, isTorchOn, zoomFactor, onReady, onError },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    selectNextZoom: () =>
      setZoomFactor(ZOOM_FACTORS.find((factor) => factor > zoomFactor) ?? ZOOM_FACTORS[0]),
    takePicture,
  };
}
