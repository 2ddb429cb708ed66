import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { useToast } from '../context/FeedbackContext';
import { logError } from '../services/errors';

/** A handler that may return a promise. */
export type Action = () => unknown;

/** Runs one action at a time, and reports a rejected one in a toast. */
export function useAction(): { isRunning: boolean; runAction: (action: Action) => void } {
  const { t } = useTranslation();
  const { isOnline } = useAdapters();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second press in the same frame.
  const isRunningRef = useRef(false);

  async function awaitResult(result: Promise<unknown>) {
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } catch (error) {
      logError('Running an action', error);
      showToast(t(isOnline.getValue() ? 'common.actionFailed' : 'common.needsConnection'), 'error');
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  function runAction(action: Action) {
    if (isRunningRef.current) return;
    const result = action();
    if (result instanceof Promise) void awaitResult(result);
  }

  return { isRunning, runAction };
}
