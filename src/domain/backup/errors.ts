import { AppError } from '../errors';

export function createUnreadableError(message: string, cause?: unknown): AppError {
  return new AppError('backupUnreadable', message, { userMessage: 'Backup could not be read', cause });
}

export function createTooNewError(message: string): AppError {
  return new AppError('backupTooNew', message, {
    userMessage: 'This backup was made by a newer version of Snagwren. Update the app to restore it.',
  });
}

export function createTooLargeError(message: string): AppError {
  return new AppError('backupTooLarge', message, {
    userMessage: 'This file is larger than any backup that Snagwren can restore.',
  });
}
