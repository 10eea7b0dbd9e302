import type { AppLifecycle, LifecycleState } from '../../src/platform/AppLifecycle';
import { createEmitter } from './emitter';

export interface StandInAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createStandInAppLifecycle(): StandInAppLifecycle {
  const emitter = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe: emitter.subscribe,
    setState(state) {
      if (state === currentState) return;
      currentState = state;
      emitter.emit(state);
    },
  };
}
