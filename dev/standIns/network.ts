import type { Network } from '../../src/platform/Network';
import { createEmitter } from './emitter';

export interface StandInNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createStandInNetwork(): StandInNetwork {
  const emitter = createEmitter<boolean>();
  let isCurrentlyConnected = true;
  return {
    isConnected: () => Promise.resolve(isCurrentlyConnected),
    subscribe: emitter.subscribe,
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      emitter.emit(isConnected);
    },
  };
}
