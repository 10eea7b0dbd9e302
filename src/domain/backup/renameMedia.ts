import { getMediaPaths } from '../mediaPaths';
import type { ImageFile, Photo, ReportProfile, VoiceNote } from '../records';
import type { RecordSet } from './format';

/** Returns `records` with their media paths mapped by `newPaths`. A changed record advances by 1 ms for sync. */
export function renameMedia(records: RecordSet, newPaths: ReadonlyMap<string, string>): RecordSet {
  function renameFile<Media extends Pick<ImageFile, 'filePath'>>(file: Media): Media {
    return { ...file, filePath: newPaths.get(file.filePath) ?? file.filePath };
  }

  function renameOwnedFiles<Owner extends Photo | VoiceNote | ReportProfile>(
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
    photo: renameOwnedFiles(records.photo, renameFile),
    voiceNote: renameOwnedFiles(records.voiceNote, renameFile),
    reportProfile: renameOwnedFiles(records.reportProfile, (profile) => ({
      ...profile,
      logo: profile.logo && renameFile(profile.logo),
      signature: profile.signature && renameFile(profile.signature),
    })),
  };
}
