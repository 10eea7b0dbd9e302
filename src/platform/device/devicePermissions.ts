import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from '../Permissions';
import { createNotificationChannel } from './notificationChannel';

interface PermissionResponse {
  status: string;
  canAskAgain: boolean;
}

interface PermissionApi {
  getResponse: () => Promise<PermissionResponse>;
  requestResponse: () => Promise<PermissionResponse>;
}

const MICROPHONE_API: PermissionApi = {
  getResponse: getRecordingPermissionsAsync,
  requestResponse: requestRecordingPermissionsAsync,
};

const IOS_SPEECH_API: PermissionApi = {
  getResponse: () => ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync(),
  requestResponse: () => ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync(),
};

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  camera: {
    getResponse: Camera.getCameraPermissionsAsync,
    requestResponse: Camera.requestCameraPermissionsAsync,
  },
  microphone: MICROPHONE_API,
  // Android has no speech permission: its recognizer needs RECORD_AUDIO, for a file too.
  speech: Platform.OS === 'ios' ? IOS_SPEECH_API : MICROPHONE_API,
  notifications: {
    getResponse: getPermissionsAsync,
    async requestResponse() {
      await createNotificationChannel();
      return requestPermissionsAsync();
    },
  },
};

/** Reads `status`, because Android reports `granted: true` for notifications that the user switched off. */
function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export const devicePermissions: Permissions = {
  getStatus: async (name) => toPermissionStatus(await PERMISSION_APIS[name].getResponse()),
  requestPermission: async (name) => toPermissionStatus(await PERMISSION_APIS[name].requestResponse()),
  openSystemSettings: () => Linking.openSettings(),
};
