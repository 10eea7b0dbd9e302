import { AppError } from './errors';

export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try again';

export function createStoreUnavailableError(reason: string): AppError<'unavailable'> {
  return new AppError('unavailable', `Billing is unavailable: ${reason}`, {
    userMessage: STORE_UNAVAILABLE_MESSAGE,
  });
}
