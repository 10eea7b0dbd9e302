import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getUserMessage } from '../domain/errors';
import { logUnexpectedError } from '../services/logUnexpectedError';
import type { ServiceContext } from '../services/ServiceContext';
import { useServiceContext } from './useServiceContext';
import { useToast } from './useToast';

export interface ServiceMutationOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Returns true when it has shown the error itself. Otherwise a toast shows it. */
  handleError?: (error: Error, input: Input) => boolean;
  /** Shown for an error that is not an `AppError`. */
  errorMessage?: string;
}

/** Runs a service from a screen. A failure always reaches the user; queries refresh by themselves. */
export function useServiceMutation<Input = void, Result = void>(
  service: (context: ServiceContext, input: Input) => Promise<Result>,
  {
    onSuccess,
    handleError,
    errorMessage = 'Couldn’t save. Try again.',
  }: ServiceMutationOptions<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: (input: Input) => service(context, input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error, input) => {
      logUnexpectedError(context, error);
      if (!handleError?.(error, input))
        showToast({ message: getUserMessage(error, errorMessage), tone: 'error' });
    },
  });
}
