import { getMediaPaths } from '../mediaPaths';
import type { ImageFile, Photo, ReportProfile, VoiceNote } from '../records';
import type { RecordSet } from './format';

/** Returns `records` with their media paths mapped by `newPaths`. A changed record advances by 1 ms for sync. */
export function renameMedia(records: RecordSet, newPaths: ReadonlyMap<string, string>): RecordSet {
  function renameFile<File extends Pick<ImageFile, 'filePath'>>(file: File): File {
    return { ...file, filePath: newPaths.get(file.filePath) ?? file.filePath };
  }

  function mapAffected<Owner extends Photo | VoiceNote | ReportProfile>(
    owners: Owner[],
    rename: (owner: Owner) => Owner,
  ): Owner[] {
    return owners.map((owner) =>
      getMediaPaths(owner).some((path) => newPaths.has(path))
        ? { ...rename(owner), updatedAt: owner.updatedAt + 1 }
        : owner,
    );
  }

  return {
    ...records,
    photo: mapAffected(records.photo, renameFile),
    voiceNote: mapAffected(records.voiceNote, renameFile),
    reportProfile: mapAffected(records.reportProfile, (profile) => ({
      ...profile,
      logo: profile.logo && renameFile(profile.logo),
      signature: profile.signature && renameFile(profile.signature),
    })),
  };
}
