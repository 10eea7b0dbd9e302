import type { Connection } from '../../db/Database';
import { getSettings } from '../../db/queries/settings';
import { getSyncState } from '../../db/queries/syncState';
import type { ServiceContext } from '../ServiceContext';
import { INITIAL_CURSOR, type CloudStore } from './cloud/CloudStore';
import { createCloudStore } from './cloud/createCloudStore';

/** Ends a run quietly: the job was stopped, sync was turned off, or a restore replaced the device ID. */
export class SyncCancelledError extends Error {}

/** One run of sync under one device ID. */
export interface SyncSession {
  context: ServiceContext;
  deviceId: string;
  cloudStore: CloudStore;
  /** `Database.read` and `Database.write`, which first throw `SyncCancelledError` when the run must end. */
  read<Result>(query: (connection: Connection) => Promise<Result>): Promise<Result>;
  write<Result>(mutation: (connection: Connection) => Promise<Result>): Promise<Result>;
}

export function createSyncSession(
  context: ServiceContext,
  deviceId: string,
  signal?: AbortSignal,
): SyncSession {
  function guardAction<Result>(action: (connection: Connection) => Promise<Result>) {
    return async (connection: Connection): Promise<Result> => {
      const settings = await getSettings(connection);
      if (signal?.aborted || !settings.syncOn || settings.deviceId !== deviceId) {
        throw new SyncCancelledError(`The sync run of device ${deviceId} was cancelled`);
      }
      return action(connection);
    };
  }

  return {
    context,
    deviceId,
    cloudStore: createCloudStore(context, deviceId),
    read: (query) => context.database.read(guardAction(query)),
    write: (mutation) => context.database.write(guardAction(mutation)),
  };
}

export async function getCursor(session: SyncSession): Promise<string> {
  return (await session.read(getSyncState)).cursor ?? INITIAL_CURSOR;
}

/** Call it before each upload: the user can change the account in the system settings while a run is suspended. */
export async function verifyAccount(session: SyncSession): Promise<void> {
  await session.cloudStore.verifyAccount(await getCursor(session));
}
