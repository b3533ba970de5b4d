import { sortBy } from 'es-toolkit';
import type { Plan } from '../model/catalogue';
import type { Box, Question } from '../model/findings';
import { checkCompliance, isCounted, shortfall } from './score';

const LEAST_PLAUSIBLE_SCORE = 0.05;

const plausibleGuesses = (box: Box) =>
  box.guesses.filter(({ score }) => score >= LEAST_PLAUSIBLE_SCORE);

/** The doubtful boxes whose answer could change a line's status, decisive ones first. */
export function listQuestions(boxes: Box[], plan: Plan): Question[] {
  const doubtful = boxes.filter((box) => box.doubtful && plausibleGuesses(box).length > 0);
  const certain = boxes.filter((box) => !doubtful.includes(box));
  const now = checkCompliance(boxes, plan);
  const worst = checkCompliance(certain, plan);

  const lackingIn = ({ lines }: typeof now) =>
    new Set<string | null>(lines.filter(shortfall).map((line) => line.skuId));
  const [lackingNow, lackingAtWorst] = [lackingIn(now), lackingIn(worst)];
  const hopes = (box: Box) =>
    plausibleGuesses(box).filter(
      ({ skuId }) => lackingNow.has(skuId) && !(isCounted(box) && skuId === box.skuId),
    );
  const couldHelp = (box: Box) => hopes(box).length > 0;
  const couldHurt = (box: Box) => isCounted(box) && lackingAtWorst.has(box.skuId);

  // Every hope is granted at once. That errs toward asking, which costs the rep only a tap.
  const hoped = doubtful.flatMap(hopes).map(({ skuId }) => ({ skuId, confidence: 1 }));
  const best = checkCompliance([...boxes, ...hoped], plan);
  const isDecisive = (box: Box) =>
    now.verdict === 'fail'
      ? best.verdict === 'pass' && couldHelp(box)
      : worst.verdict === 'fail' && couldHurt(box);

  const asked = doubtful.filter((box) => couldHelp(box) || couldHurt(box));
  return sortBy(asked, [
    (box) => Number(!isDecisive(box)),
    (box) => -(hopes(box)[0]?.score ?? 0),
  ]).map((box) => ({
    boxId: box.id,
    guesses: plausibleGuesses(box),
    decisive: isDecisive(box),
  }));
}
