import { useEffect, useEffectEvent, useState } from 'react';

import { getUserMessage } from '../domain/errors';
import { logUnexpectedError } from '../services/logUnexpectedError';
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
  const [previousStoredText, setPreviousStoredText] = useState(storedText);

  // Saved text gives way only to a later change of `storedText`, which lags behind each save. Services trim, so
  // a difference in surrounding white space is ignored: a save would otherwise remove the space just typed.
  if (storedText !== previousStoredText) {
    setPreviousStoredText(storedText);
    if (edit?.state === 'saved' && storedText.trim() !== edit.text.trim()) setEdit(null);
  }

  function saveEdit(reportError: (message: string) => void): void {
    if (edit?.state !== 'unsaved') return;
    saveText(context, edit.text).then(
      () => {
        setError(null);
        setEdit((current) => (current === edit ? { ...edit, state: 'saved' } : current));
      },
      (cause: unknown) => {
        logUnexpectedError(context, cause);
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
    onChangeText: (text) => setEdit({ text, state: 'unsaved' }),
    onBlur: () => saveEdit(setError),
  };
}
