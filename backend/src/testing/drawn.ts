import {
  BREAKFAST_BAY,
  drawPack,
  isOwnPack,
  packName,
  plannedFacings,
  type Pack,
} from '../demo/art';
import type { Context } from '../services/context';
import { addReferencePicture } from '../services/references';
import type { TestOrg } from './fixtures';

/** Gives an organisation the drawn breakfast bay's own SKUs, their pictures and its planogram. */
export async function stockBreakfastBay(ctx: Context, org: TestOrg, withoutPicture?: Pack) {
  const skuIds = new Map<string, string>();
  for (const { pack } of BREAKFAST_BAY.flat().filter((run) => isOwnPack(run.pack))) {
    const { id: skuId } = await org.addSku(pack.code, { name: packName(pack), isOwnBrand: true });
    skuIds.set(pack.code, skuId);
    const reference = { orgId: org.orgId, skuId, source: 'upload' as const };
    if (pack !== withoutPicture) await addReferencePicture(ctx, reference, await drawPack(pack));
  }
  const items = plannedFacings(BREAKFAST_BAY).map(({ code, tier, facings }) => ({
    skuId: skuIds.get(code)!,
    expectedFacings: facings,
    tier,
  }));
  const { id: planogramId } = await org.addPlanogram({ name: 'Breakfast bay', items });
  return { skuIds, planogramId };
}
