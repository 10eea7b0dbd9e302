import CameraOff from 'lucide-react-native/icons/camera-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { LIMITS } from '../../constants/limits';
import { formatFileSize } from '../../domain/formatQuantities';
import type { CameraControl, CameraProblem } from '../../hooks/useCamera';
import { useFreeBytes } from '../../hooks/useFreeBytes';
import { Banner } from '../ui/Banner';

const PROBLEM_TEXTS: Record<CameraProblem, { message: string; actionLabel: string }> = {
  permissionAskable: { message: 'Allow the camera to take photos.', actionLabel: 'Allow camera' },
  permissionDenied: { message: 'The camera is turned off for Snagwren.', actionLabel: 'Open settings' },
  failed: { message: 'The camera didn’t start.', actionLabel: 'Try again' },
};

/** Says why there is no camera, and warns of low storage. */
export function CameraNotices({ camera }: { camera: CameraControl }): ReactElement {
  const freeBytes = useFreeBytes();
  const texts = camera.problem && PROBLEM_TEXTS[camera.problem];
  return (
    <>
      {texts && (
        <Banner
          icon={CameraOff}
          message={texts.message}
          action={{ label: texts.actionLabel, onPress: camera.resolveProblem }}
        />
      )}
      {freeBytes !== undefined && freeBytes < LIMITS.lowStorageBytes && (
        <Banner
          tone="warning"
          icon={HardDrive}
          message={`Storage is low: ${formatFileSize(freeBytes)} left. Free up some space.`}
        />
      )}
    </>
  );
}
