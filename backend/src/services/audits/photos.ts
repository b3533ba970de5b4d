import { existsSync } from 'node:fs';
import type { User } from '@shelf-audit/core';
import { storedFile } from '../captures/records';
import type { Context } from '../context';
import { findAudit } from './access';
import { loadFindings } from './findings';

const PREVIEW_EDGE_PX = 2048;

export const previewUrl = (auditId: string): string => `/audits/${auditId}/preview`;

export const overlayUrl = (auditId: string): string => `/audits/${auditId}/overlay`;

/** Made when first asked for, so that it never delays a verdict. */
export async function previewFile(ctx: Context, user: User, id: string): Promise<string> {
  const { capture } = await findAudit(ctx.db, user, id);
  const { file, sha256 } = storedFile(ctx, capture);
  const preview = ctx.media.path('previews', user.orgId, sha256);
  if (!existsSync(preview))
    await ctx.media.receive(await ctx.pictures.shrink(file, PREVIEW_EDGE_PX), (arrival) =>
      ctx.media.keep(arrival, 'previews', user.orgId, sha256),
    );
  return preview;
}

/** The photo at full resolution, with the boxes as they are now. */
export async function drawOverlay(ctx: Context, user: User, id: string): Promise<Buffer> {
  const { capture } = await findAudit(ctx.db, user, id);
  const { shelf, skus } = await loadFindings(ctx.db, id);
  return ctx.pictures.overlay(storedFile(ctx, capture).file, shelf, skus);
}
