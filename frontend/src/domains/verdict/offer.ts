import { isAwaitingAnalysis, type Audit } from '@shelf-audit/core';
import type { CaptureItem } from '@/domains/outbox';

export interface Offer extends Omit<Audit['can'], 'withdrawReference'> {
  /** The audit was opened to look at, and its owner still has work to do on it. */
  resume: boolean;
}

interface Circumstances {
  readOnly: boolean;
  /** A submission waits on the phone, which the server does not know yet. */
  submitting: boolean;
}

/** Which of the actions that the server permits the screen shows. */
export function offerFor(
  { can, status, submitRequested }: Pick<Audit, 'can' | 'status' | 'submitRequested'>,
  { readOnly, submitting }: Circumstances,
): Offer {
  const handedIn =
    (submitting && status !== 'failed') || (submitRequested && isAwaitingAnalysis(status));
  const open = !readOnly && !handedIn;
  return {
    correct: can.correct && open,
    submit: can.submit && open,
    delete: can.delete && open,
    retry: can.retry && !readOnly,
    retake: can.retake && (open || status === 'rejected'),
    review: can.review && !readOnly,
    resume: readOnly && !handedIn && (can.submit || can.delete || can.retry),
  };
}

/** The same for a photo that is still on the phone. */
export const offerForQueued = ({ syncState }: CaptureItem, circumstances: Circumstances): Offer => {
  const stuck = syncState === 'error';
  const can = {
    correct: false,
    review: false,
    withdrawReference: false,
    delete: true,
    retake: true,
  };
  return offerFor(
    {
      status: stuck ? 'failed' : 'queued',
      submitRequested: false,
      can: { ...can, submit: !stuck, retry: stuck },
    },
    circumstances,
  );
};
