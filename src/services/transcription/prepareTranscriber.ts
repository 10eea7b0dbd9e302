import type { TranscriberAvailability } from '../../platform/Transcriber';
import type { ServiceContext } from '../ServiceContext';

async function requestPermissions({ permissions }: ServiceContext): Promise<void> {
  for (const name of ['microphone', 'speech'] as const) {
    const status = await permissions.getStatus(name);
    if (status === 'denied') return permissions.openSystemSettings();
    if (status === 'askable') await permissions.requestPermission(name);
  }
}

/** Asks the user or the system for what the recognizer lacks, and resolves to its availability afterwards. */
export async function prepareTranscriber(context: ServiceContext): Promise<TranscriberAvailability> {
  const availability = await context.transcriber.getAvailability();
  if (availability === 'permissionNeeded') await requestPermissions(context);
  if (availability === 'modelMissing') await context.transcriber.requestModelDownload();
  return context.transcriber.getAvailability();
}
