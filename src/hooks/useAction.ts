import { useRef, useState } from 'react';

import { useToast } from './useToast';
import { useI18n } from '../i18n/I18nContext';
import type { MessageKey } from '../i18n/translate';

/**
 * Wraps what a button does. Calls made while `action` runs are ignored, so a double tap acts once,
 * and a rejection shows the message of `failureKey`.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureKey: MessageKey = 'errors.saveFailed',
): [runAction: (...args: Args) => void, isRunning: boolean] {
  const { t } = useI18n();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone is too late for a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runAction(...args: Args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...args)
      .catch(() => showToast(t(failureKey)))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
