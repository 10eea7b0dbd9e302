import { Mutex } from 'async-mutex';

/** Returns a function that gives each `owner` its own mutex, for as long as that owner exists. */
export function createMutexLookup(): (owner: object) => Mutex {
  const mutexesByOwner = new WeakMap<object, Mutex>();
  return (owner) => {
    const mutex = mutexesByOwner.get(owner) ?? new Mutex();
    mutexesByOwner.set(owner, mutex);
    return mutex;
  };
}
