import { explainShelf, scoreShelf, type Audit, type Shelf } from '@shelf-audit/core';
import { planOf, shelfOf, skus } from '@shelf-audit/core/src/scoring/test-shelves';
import { anAuditSummary } from '@/testing/fixtures';
import type { ScoredAudit } from '../spotlight';

export { shelfOf };

export const NOTHING_ALLOWED: Audit['can'] = {
  correct: false,
  submit: false,
  delete: false,
  retry: false,
  retake: false,
  review: false,
  withdrawReference: false,
};

/** The rep's own unsubmitted audit, scored for real. Shelves and plans are in core's test notation. */
export function aScoredAudit(
  shelf: Shelf,
  planned: string[],
  changes: Partial<Audit> = {},
): ScoredAudit {
  const plan = planOf(...planned);
  return {
    ...anAuditSummary(),
    ...scoreShelf(shelf.boxes, plan, skus),
    boxes: shelf.boxes,
    gaps: shelf.gaps,
    unreadable: shelf.unreadable,
    insights: explainShelf(shelf, plan, skus),
    failureReason: null,
    items: plan.items,
    skus: [...skus.values()],
    modelVersion: 'test',
    photo: {
      width: shelf.width,
      height: shelf.height,
      originalUrl: '/original',
      previewUrl: '/preview',
      overlayUrl: '/overlay',
    },
    zoom: 1,
    distanceM: 10,
    accuracyM: 5,
    mockedLocation: false,
    machine: null,
    corrections: [],
    learnedReferences: [],
    previous: null,
    reviewerName: null,
    submitRequested: false,
    can: { ...NOTHING_ALLOWED, correct: true, submit: true, delete: true, retake: true },
    ...changes,
  } as ScoredAudit;
}

/** Expects A:4 and B:2, and finds A:4 beside a gap. */
export const aFailingShelf = (changes: Partial<Audit> = {}) =>
  aScoredAudit(shelfOf('AAAA__'), ['AAAABB'], changes);

export const anUnscoredAudit = (changes: Partial<Audit>): Audit =>
  aFailingShelf({
    verdict: null,
    compliancePct: null,
    sosPct: null,
    osaPct: null,
    insights: null,
    photo: null,
    lines: [],
    boxes: [],
    ...changes,
  });
