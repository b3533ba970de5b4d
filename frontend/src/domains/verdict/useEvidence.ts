import { indexSkus, type Box } from '@shelf-audit/core';
import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { trace, type ScoredAudit, type Spotlight, type Subject } from './spotlight';
import { listMarks, type Mark } from './viewer/marks';

/** What the photo shows now. The lists, the pinned photo and the full-screen viewer share it. */
export interface Evidence {
  boxes: Box[];
  /** Null while the overlay is off. */
  marks: Mark[] | null;
  spotlight: Spotlight | null;
  isShowing(subject: Subject): boolean;
  /** Shows the subject, or goes back to the whole shelf if it is showing already. */
  toggle(subject: Subject): void;
  clear(): void;
  setOverlay(on: boolean): void;
}

export function useEvidence(audit: ScoredAudit): Evidence {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [overlay, setOverlay] = useState(true);
  const boxes = (subject?.of === 'machine' && audit.machine?.boxes) || audit.boxes;
  const marks = useMemo(
    () => listMarks({ ...audit, boxes }, indexSkus(audit.skus)),
    [audit, boxes],
  );
  const spotlight = useMemo(() => subject && trace(audit, subject), [audit, subject]);
  const isShowing = (other: Subject) => isEqual(subject, other);

  return {
    boxes,
    marks: overlay ? marks : null,
    spotlight,
    isShowing,
    toggle(other) {
      setSubject(isShowing(other) ? null : other);
      setOverlay(true);
    },
    clear: () => setSubject(null),
    setOverlay,
  };
}

/** What each part of the result screen is given. */
export interface Traceable {
  audit: ScoredAudit;
  evidence: Evidence;
}
