import { isSharedValue } from 'react-native-reanimated';
import { isWorkletFunction } from 'react-native-worklets';

/** The libraries provide these on the UI runtime, though not in Jest. */
const LIBRARY_FUNCTION_NAMES = ['scheduleOnRN', 'withTiming'];

/**
 * Returns the sorted names of what the worklets in `root` capture but could not use on a phone's UI runtime: a
 * function that is not a worklet, a class instance, or a binding that was still undefined. Jest and browsers
 * have one runtime, where all of these work. `hostObjectNames` are captures that are native objects on a phone.
 */
export function findUnsafeCaptures(root: unknown, hostObjectNames: string[] = []): string[] {
  const unsafeNames = new Set<string>();
  const visitedValues = new Set<unknown>();

  function visitValue(name: string, value: unknown): void {
    if ([...LIBRARY_FUNCTION_NAMES, ...hostObjectNames].includes(name)) return;
    if (value === undefined || (typeof value === 'function' && !isWorkletFunction(value)))
      unsafeNames.add(name);
    if (visitedValues.has(value) || isSharedValue(value)) return;
    visitedValues.add(value);
    if (isWorkletFunction(value)) visitValue(name, value.__closure);
    if (typeof value !== 'object' || value === null) return;
    if (!Array.isArray(value) && Object.getPrototypeOf(value) !== Object.prototype) unsafeNames.add(name);
    else for (const [key, child] of Object.entries(value)) visitValue(key, child);
  }

  visitValue('root', root);
  return [...unsafeNames].sort();
}
