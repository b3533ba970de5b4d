import { sortBy, uniqBy } from 'es-toolkit';
import type { Focus } from '../focus';
import type { Alias } from '../names';
import type { Intent } from './examples';
import { languageModel, type LanguageModel } from './intent';
import { readPeriods, whole, type Period } from './periods';
import { NAME, toWords } from './words';

/** A question as it was understood. It is stored with its answer, for the next one to build on. */
export interface Reading {
  version: 1;
  intent: Exclude<Intent, 'follow_up'>;
  periods: Period[];
  /** The records that it names. */
  focuses: Focus[];
  /** Whether it asks only about what is on screen, or expressly about everything. */
  reach?: 'here' | 'everywhere';
  whose?: 'own' | 'team';
  /** A name that is in none of the user's records. */
  strangeName?: string;
}

const MAX_PARTS = 3;

const HERE =
  /\bhere\b(?<!(after|done|finished) here)|(?<!after )\bthis (store|shop|outlet|location|branch|site|program|programme|planogram|display)/;
const EVERYWHERE = /\b(overall|everywhere|in total|all (my |our |the )?(stores|shops|outlets))\b/;
const TEAM = /\b(team|teams|reps|we|our|everyone|everybody)\b/;
const OWN = /\b(mine|my own|just me|only me|personally)\b/;
const COMPARISON =
  /\b(than|versus|compared?|comparison|against|up or down|improv\w+|better|worse|dropped|(gone|going) (up|down)|trend\w*)\b/;

/** Takes the longest names first, so that a store wins over its chain. */
function readNames(
  { knows }: LanguageModel,
  words: string[],
  aliases: Alias[],
): { focuses: Focus[]; rest: string[] } {
  let rest = ` ${words.join(' ')} `;
  const focuses: Focus[] = [];
  const spelled = aliases.map(({ alias, focus }) => ({
    focus,
    parts: toWords(alias),
    isWhole: alias === focus.name,
  }));
  for (const { focus, parts } of sortBy(spelled, [
    ({ parts }) => -parts.join(' ').length,
    ({ isWhole }) => -Number(isWhole),
  ])) {
    // A store called "Today" or "24" must not swallow that word.
    const isDistinct = parts.length > 1 || parts.some((part) => !knows(part) && /\D{2}/.test(part));
    const phrase = ` ${parts.join(' ')} `;
    if (!isDistinct || !rest.includes(phrase)) continue;
    focuses.push(focus);
    rest = rest.replaceAll(phrase, ` ${NAME} `);
  }
  return { focuses: uniqBy(focuses, ({ id }) => id), rest: rest.trim().split(' ') };
}

/** A capitalised word that is used like a name, but is neither a known word nor a known record. */
function findStrangeName(
  { knows, respell }: LanguageModel,
  text: string,
  unmatched: string[],
): string | undefined {
  const uses =
    /\b(?:at|for|in|of|about|[Aa]nd|did|is|does|has|was) (?:the )?(\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)*)|(\p{Lu}\p{Ll}+)['’]s\b/gu;
  return [...text.matchAll(uses)]
    .map(([, afterWord, owner]) => afterWord ?? owner)
    .find((name) =>
      toWords(name).some((word) => unmatched.includes(word) && !knows(respell(word))),
    );
}

export async function readQuestion(
  text: string,
  { today, aliases, earlier }: { today: string; aliases: Alias[]; earlier?: Reading },
): Promise<Reading> {
  const model = await languageModel();
  const names = readNames(model, toWords(text), aliases);
  const strangeName = findStrangeName(model, text, names.rest);
  const words = names.rest.map(model.respell);
  const plain = words.join(' ');

  const heard = await model.intentOf(words);
  // "And riverside?" must not get the last answer again, as if that name had been understood.
  const isClear = strangeName || words.every((word) => model.knows(word) || /\d/.test(word));
  const base = heard === 'follow_up' && isClear ? earlier : undefined;
  const intent = heard === 'follow_up' ? (base?.intent ?? 'unsupported') : heard;
  const view = {
    today,
    ahead: intent === 'remaining_visits' && !/\b(did|was|were|miss(ed)?)\b/.test(plain),
    earlier: earlier?.periods.at(-1),
  };
  const { periods } = readPeriods(plain, view);

  if (intent === 'compliance_average' && COMPARISON.test(plain) && periods.length < 2) {
    const [asked = whole('week', today)] = periods;
    const current = whole(asked.unit ?? 'week', today);
    const other = asked.from === current.from ? whole(current.unit!, today, -1) : asked;
    if (asked.unit) periods.splice(0, 1, current, other);
  }

  const reach = HERE.test(plain) ? 'here' : EVERYWHERE.test(plain) ? 'everywhere' : undefined;
  const namesPlace = reach || strangeName || names.focuses.length > 0;
  return {
    ...base,
    version: 1,
    intent,
    periods:
      periods.length > 0
        ? uniqBy(periods, ({ from, to }) => from + to).slice(0, MAX_PARTS)
        : (base?.periods ?? []),
    focuses: base?.focuses ?? [],
    ...(namesPlace && { focuses: names.focuses.slice(0, MAX_PARTS), reach, strangeName }),
    whose: OWN.test(plain) ? 'own' : TEAM.test(plain) ? 'team' : base?.whose,
  };
}
