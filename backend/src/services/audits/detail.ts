import { explainShelf, indexSkus, type Audit, type User } from '@shelf-audit/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { auditFindings, audits, referencePictures, users } from '../../db/schema';
import { captureFileUrl } from '../captures/records';
import { allowedActions, findAudit, type AuditRecord } from './access';
import type { Findings } from './findings';
import { overlayUrl, previewUrl } from './photos';
import { loadSummaries } from './summaries';
import { auditsOfTask } from './task';

const NOT_SCORED = {
  lines: [],
  failReasons: [],
  boxes: [],
  gaps: [],
  unreadable: [],
  insights: null,
  items: [],
  skus: [],
  modelVersion: null,
  photo: null,
  machine: null,
  corrections: [],
};

function describeFindings({ auditId, shelf, score, ...kept }: Findings, passThreshold: number) {
  return {
    ...kept,
    lines: score.lines,
    failReasons: score.failReasons,
    boxes: shelf.boxes,
    gaps: shelf.gaps,
    unreadable: shelf.unreadable,
    insights: explainShelf(shelf, { items: kept.items, passThreshold }, indexSkus(kept.skus)),
    photo: {
      width: shelf.width,
      height: shelf.height,
      originalUrl: captureFileUrl(auditId),
      previewUrl: previewUrl(auditId),
      // The app keeps pictures by their URL, and a correction changes this one.
      overlayUrl: `${overlayUrl(auditId)}?v=${kept.corrections.length}`,
    },
  };
}

/** The task's last scored audit before this one, or else the one retaken from an earlier visit. */
async function loadPrevious(db: Db, { audit, capture }: AuditRecord): Promise<Audit['previous']> {
  const chain = await auditsOfTask(db, audit);
  const earlier = chain.slice(
    0,
    chain.findIndex(({ id }) => id === audit.id),
  );
  const previousId = earlier.findLast(({ verdict }) => verdict)?.id ?? capture.retakeOf;
  if (!previousId) return null;
  const [row] = await db
    .select({ score: auditFindings.score, capturedAt: audits.capturedAt })
    .from(audits)
    .innerJoin(auditFindings, eq(auditFindings.auditId, audits.id))
    .where(eq(audits.id, previousId));
  return row ? { ...row.score, id: previousId, capturedAt: row.capturedAt.toISOString() } : null;
}

async function loadLearned(db: Db, auditId: string): Promise<Audit['learnedReferences']> {
  const rows = await db
    .select()
    .from(referencePictures)
    .where(and(eq(referencePictures.captureId, auditId), isNull(referencePictures.withdrawnAt)))
    .orderBy(referencePictures.boxId);
  return rows.flatMap(({ id, boxId, skuId }) => (boxId === null ? [] : [{ id, boxId, skuId }]));
}

export async function reviewerName(db: Db, reviewerId: string | null): Promise<string | null> {
  if (!reviewerId) return null;
  const [{ name }] = await db
    .select({ name: users.name })
    .from(users)
    .where(eq(users.id, reviewerId));
  return name;
}

export function getAudit(db: Db, user: User, id: string): Promise<Audit> {
  // One snapshot, so that a poll never sees the status of one moment and the boxes of another.
  return db.transaction(
    async (tx) => {
      const record = await findAudit(tx, user, id);
      const { audit, capture } = record;
      const [summary] = await loadSummaries(tx, [id]);
      const [findings] = await tx.select().from(auditFindings).where(eq(auditFindings.auditId, id));
      return {
        ...summary,
        ...(findings ? describeFindings(findings, audit.passThreshold) : NOT_SCORED),
        failureReason: audit.failureReason,
        zoom: capture.zoom,
        distanceM: audit.distanceM,
        accuracyM: capture.accuracyM,
        mockedLocation: capture.mockedLocation,
        learnedReferences: audit.status === 'approved' ? await loadLearned(tx, id) : [],
        previous: await loadPrevious(tx, record),
        reviewerName: await reviewerName(tx, audit.reviewerId),
        submitRequested: audit.submitWhenDone,
        can: allowedActions(user, record),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
