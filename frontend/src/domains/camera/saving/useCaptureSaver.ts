import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { queueCapture, type CaptureDraft } from '@/domains/outbox';
import { toFailure } from '@/services/api';
import { keptFiles } from '@/services/device/keptFiles';
import type { Fix } from '@/services/device/location.types';
import { usePosition, type GpsSignal } from '../position/usePosition';
import { draftOf, type Subject, type Take } from './subject';
import { useLeaveGuard } from './useLeaveGuard';

type Phase = 'locating' | 'no_position' | 'saving' | 'failed' | 'saved';

/** A capture on its way from the sensor to the outbox. */
export interface Held {
  phase: Phase;
  draft: CaptureDraft;
  fix?: Fix;
  cause?: string;
}

export interface CaptureSaver {
  signal: GpsSignal;
  held: Held | undefined;
  /** Ignored while another take is held. */
  save(take: Take): void;
  retry(): void;
  discard(): void;
}

interface Options {
  subject: Subject;
  /** The screen has work of its own that leaving would lose. */
  unsaved?: boolean;
  onSaved(captureId: string): void;
}

/** Adds the position to a take and queues it. If either fails, the take is held, never dropped. */
export function useCaptureSaver({ subject, unsaved = false, onSaved }: Options): CaptureSaver {
  const { tracker, signal } = usePosition();
  const [held, setHeld] = useState<Held>();
  const current = useRef<CaptureDraft>(undefined);
  const left = useRef(false);

  async function store(draft: CaptureDraft, knownFix?: Fix) {
    current.current = draft;
    setHeld({ phase: 'locating', draft });
    const fix = knownFix ?? (await tracker.settle());
    if (current.current !== draft) return;
    if (!fix) return setHeld({ phase: 'no_position', draft });

    setHeld({ phase: 'saving', draft, fix });
    try {
      await queueCapture({ ...draft, capture: { ...draft.capture, ...fix } });
      setHeld({ phase: 'saved', draft });
    } catch (error) {
      setHeld({ phase: 'failed', draft, fix, cause: toFailure(error).message });
    }
  }

  function discard() {
    if (current.current) keptFiles.unstage(current.current.uri);
    current.current = undefined;
    setHeld(undefined);
  }

  const savedId = held?.phase === 'saved' ? held.draft.capture.id : undefined;
  useLeaveGuard(!savedId && (unsaved || held !== undefined), () => {
    left.current = true;
    discard();
  });

  // After the render that lifts the guard, which would otherwise question the way out.
  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedId) finish(savedId);
  }, [savedId]);

  return {
    signal,
    held,
    save(take) {
      if (left.current || current.current) keptFiles.unstage(take.uri);
      else void store(draftOf(subject, take));
    },
    retry: () => held && void store(held.draft, held.fix),
    discard,
  };
}
