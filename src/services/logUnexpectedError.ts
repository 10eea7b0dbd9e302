import { AppError } from '../domain/errors';
import type { ServiceContext } from './ServiceContext';

/** An `AppError` is an expected failure that a screen explains, and so is not logged. */
export function logUnexpectedError({ logError }: ServiceContext, error: unknown): void {
  if (!(error instanceof AppError)) logError(error);
}
