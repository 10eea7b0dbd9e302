import {
  createTranscriberUnavailableError,
  type Transcriber,
  type TranscriberAvailability,
  type TranscriptionHints,
} from '../../src/platform/Transcriber';
import { createGate, type Gate } from './gate';

export const DEFAULT_TRANSCRIPT = 'Bathroom. Plumber to remake the joint before the tiling goes back.';

export interface StandInTranscriber extends Transcriber {
  setText(text: string): void;
  setAvailability(availability: TranscriberAvailability): void;
  setFailing(isFailing: boolean): void;
  /** While it is closed, `transcribe` stays pending. */
  readonly gate: Gate;
  readonly requests: ({ audioUri: string } & TranscriptionHints)[];
}

export function createStandInTranscriber(): StandInTranscriber {
  const state = { text: DEFAULT_TRANSCRIPT, isFailing: false };
  let availability: TranscriberAvailability = 'available';
  const gate = createGate();
  const requests: StandInTranscriber['requests'] = [];

  return {
    gate,
    requests,
    setText(text) {
      state.text = text;
    },
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    setFailing(isFailing) {
      state.isFailing = isFailing;
    },
    getAvailability: () => Promise.resolve(availability),
    async transcribe(audioUri, hints) {
      requests.push({ audioUri, ...hints });
      await gate.waitUntilOpen();
      if (availability !== 'available') throw createTranscriberUnavailableError(availability);
      if (state.isFailing) throw createTranscriberUnavailableError('the stand-in is set to fail');
      return { text: state.text };
    },
    requestModelDownload() {
      availability = 'available';
      return Promise.resolve();
    },
  };
}
