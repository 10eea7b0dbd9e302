import { useServiceMutation, type ServiceMutationOptions } from '../../hooks/useServiceMutation';

/**
 * Returns a function that reports the outcome of a write in the draft store's queue. The caller queues the write
 * in the tap's own event: a mutation starts a few ticks later, which would let a following tap overtake it.
 */
export function useQueuedWrite<Result = void>(
  options?: ServiceMutationOptions<Promise<Result>, Result>,
): (write: Promise<Result>) => void {
  return useServiceMutation((_context, write: Promise<Result>) => write, options).mutate;
}
