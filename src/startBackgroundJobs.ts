import { startBackgroundJob, type BackgroundJob } from './services/background/BackgroundJob';
import { createEntitlementJob } from './services/billing/subscription';
import { createDerivedImageJob } from './services/photos/derivedImageJob';
import { createNotificationJob } from './services/reminders/notificationJob';
import type { ServiceContext } from './services/ServiceContext';
import { createTranscriptionJob } from './services/transcription/transcriptionJob';
import { createSyncJob } from './services/sync/syncJob';
import { createPurgeJob } from './services/trash/purgeJob';
import type { Stores } from './store/Stores';

/** Starts every background job. Returns the function that stops them and resolves once they have ended. */
export function startBackgroundJobs(context: ServiceContext, stores: Stores): () => Promise<void> {
  const jobs: BackgroundJob[] = [
    createEntitlementJob(context),
    createDerivedImageJob(context),
    createTranscriptionJob(context, (activeFindingId) => stores.transcription.setState({ activeFindingId })),
    createNotificationJob(context),
    createPurgeJob(context),
    createSyncJob(context),
  ];
  const runningJobs = jobs.map((job) => startBackgroundJob(context, job));
  return async () => {
    await Promise.all(runningJobs.map((job) => job.stop()));
  };
}
