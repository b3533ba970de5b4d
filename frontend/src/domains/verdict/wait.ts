import type { Audit } from '@shelf-audit/core';
import type { CaptureItem } from '@/domains/outbox';

/** Why there is no verdict yet. */
export interface Wait {
  state: 'offline' | 'analysing' | 'failed';
  title: string;
  hint: string;
  /** The share of the photo that has been sent, while it is being sent. */
  sent?: number;
}

export const READING: Wait = {
  state: 'analysing',
  title: 'Reading the shelf',
  hint: 'Finding every facing and checking it against the planogram.',
};

/** `progress` is the outbox's own account of the item. */
export function waitOnPhone(item: CaptureItem, online: boolean, progress: string): Wait {
  if (item.syncState === 'error')
    return {
      state: 'failed',
      title: "The photo couldn't be sent",
      hint: `${progress} It is still on this phone.`,
    };
  const saved = { state: 'offline', title: 'Saved on this phone' } as const;
  if (!online)
    return {
      ...saved,
      hint: "It will be sent and analysed as soon as you're back online. You can carry on with the visit.",
    };
  if (item.syncState === 'pending' && item.problem) return { ...saved, hint: progress };
  return {
    state: 'analysing',
    title: 'Sending the photo',
    hint: 'The verdict follows in a few seconds.',
    sent: item.progress,
  };
}

export function waitOnServer(
  audit: Pick<Audit, 'status' | 'failureReason'>,
  reachable: boolean,
): Wait {
  if (audit.status === 'failed')
    return {
      state: 'failed',
      title: "The photo couldn't be analysed",
      hint: audit.failureReason ?? 'Try again, or take another photo.',
    };
  if (reachable) return READING;
  return {
    ...READING,
    hint: 'The server has the photo. The verdict will appear when it can be reached again.',
  };
}
