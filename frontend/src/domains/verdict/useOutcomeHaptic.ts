import type { Verdict } from '@shelf-audit/core';
import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import type { Wait } from './wait';

type Outcome = Wait['state'] | Verdict | undefined;

/** Lets a rep who is looking at the shelf feel the verdict arrive. An old verdict is silent. */
export function useOutcomeHaptic(outcome: Outcome): void {
  const before = useRef(outcome);
  useEffect(() => {
    const arrived =
      before.current === 'analysing' && ['pass', 'fail', 'failed'].includes(outcome ?? '');
    before.current = outcome;
    const { Success, Error } = NotificationFeedbackType;
    if (arrived) notificationAsync(outcome === 'pass' ? Success : Error).catch(noop);
  }, [outcome]);
}
