export type MediaAction = 'upload' | 'download' | 'wait' | 'announceAbsent' | 'none';

export interface MediaFacts {
  /** A record on this phone names the file. */
  isNamed: boolean;
  isOnPhone: boolean;
  /** Another phone supplies the file. */
  isIncoming: boolean;
  cloudState: 'present' | 'absent' | 'unknown';
}

/**
 * | named | on phone | cloud           | incoming | action                                        |
 * |-------|----------|-----------------|----------|-----------------------------------------------|
 * | yes   | yes      | absent, unknown | any      | upload                                        |
 * | yes   | no       | present         | any      | download                                      |
 * | yes   | no       | unknown         | yes      | wait                                          |
 * | other | other    | unknown         | no       | announceAbsent, so that other phones stop waiting |
 * | other | other    | other           | other    | none                                          |
 */
export function getMediaAction({ isNamed, isOnPhone, isIncoming, cloudState }: MediaFacts): MediaAction {
  if (isNamed && isOnPhone) return cloudState === 'present' ? 'none' : 'upload';
  if (cloudState !== 'unknown') return isNamed && cloudState === 'present' ? 'download' : 'none';
  if (!isIncoming) return 'announceAbsent';
  return isNamed ? 'wait' : 'none';
}
