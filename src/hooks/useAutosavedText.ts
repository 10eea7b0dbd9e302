import { useEffect, useEffectEvent, useState } from 'react';

import { AppError, getUserMessage } from '../domain/errors';
import type { ServiceContext } from '../services/ServiceContext';
import { useServiceContext } from './useServiceContext';
import { useToast } from './useToast';

const AUTOSAVE_DELAY_MS = 400;

interface AutosavedText {
  value: string;
  /** Why the text on screen is not saved. */
  error: string | null;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

interface Edit {
  text: string;
  state: 'unsaved' | 'saved';
  /** `storedText` at the time of the last keystroke. */
  baseText: string;
}

/**
 * Props for a text field that saves by itself: after a pause in typing, on blur, when the app leaves the
 * foreground, and on unmount. Text that fails to save stays on screen with the reason.
 */
export function useAutosavedText(
  storedText: string,
  saveText: (context: ServiceContext, text: string) => Promise<unknown>,
): AutosavedText {
  const context = useServiceContext();
  const { showToast } = useToast();
  const [edit, setEdit] = useState<Edit | null>(null);
  const [error, setError] = useState<string | null>(null);

  // The typed text stays until it is saved and `storedText` differs in more than surrounding white space,
  // which services trim: otherwise a save would remove the space that the user has just typed.
  const isReplaced =
    edit?.state === 'saved' && storedText !== edit.baseText && storedText.trim() !== edit.text.trim();
  if (isReplaced) setEdit(null);

  function saveEdit(reportError: (message: string) => void): void {
    if (edit?.state !== 'unsaved') return;
    saveText(context, edit.text).then(
      () => {
        setError(null);
        setEdit((current) => (current === edit ? { ...edit, state: 'saved' } : current));
      },
      (cause: unknown) => {
        if (!(cause instanceof AppError)) context.logError(cause);
        reportError(getUserMessage(cause, 'Couldn’t save this text. Check that the phone has free space.'));
      },
    );
  }
  const saveLatestEdit = useEffectEvent(saveEdit);

  useEffect(() => {
    const timer = setTimeout(() => saveLatestEdit(setError), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [edit]);

  useEffect(() => {
    const unsubscribe = context.appLifecycle.subscribe(() => saveLatestEdit(setError));
    return () => {
      unsubscribe();
      saveLatestEdit((message) => showToast({ message, tone: 'error' }));
    };
  }, [context, showToast]);

  return {
    value: edit?.text ?? storedText,
    error,
    onChangeText: (text) => setEdit({ text, state: 'unsaved', baseText: storedText }),
    onBlur: () => saveEdit(setError),
  };
}
