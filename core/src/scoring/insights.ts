import type { Plan } from '../model/catalogue';
import type { Insights, Shelf } from '../model/findings';
import { listFixes } from './fixes';
import { listNotices } from './notices';
import { listQuestions } from './questions';
import { checkCompliance, type SkuIndex } from './score';
import { measureShare } from './share';
import { alignTiers, compareTiers, placementPct } from './tiers';

export function explainShelf(shelf: Shelf, plan: Plan, skus: SkuIndex): Insights {
  const { lines } = checkCompliance(shelf.boxes, plan);
  const bay = alignTiers(shelf, plan);
  const tiers = compareTiers(bay, plan);
  return {
    tierOffset: bay.tierOffset,
    placementPct: placementPct(tiers),
    share: measureShare(bay.facings, skus),
    tiers,
    fixes: listFixes(bay, tiers, lines, skus),
    questions: listQuestions(shelf.boxes, plan),
    notices: listNotices(bay, tiers, lines),
  };
}
