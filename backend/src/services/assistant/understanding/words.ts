import { deburr, minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

/** Stand in for a period and a record's name, once these have been read. */
export const WHEN = '_when_';
export const NAME = '_name_';

const SHORT_FORMS = new Map(
  Object.entries({
    '2day': 'today',
    tdy: 'today',
    todays: 'today',
    '2moro': 'tomorrow',
    tmrw: 'tomorrow',
    tmr: 'tomorrow',
    tomorrows: 'tomorrow',
    yday: 'yesterday',
    yesterdays: 'yesterday',
    wk: 'week',
    wks: 'weeks',
    mth: 'month',
    prev: 'previous',
    avg: 'average',
    pct: 'percent',
    pls: 'please',
    plz: 'please',
    thx: 'thanks',
    abt: 'about',
    u: 'you',
    r: 'are',
    y: 'why',
    wat: 'what',
    wot: 'what',
    im: 'i am',
    ive: 'i have',
    cant: 'can not',
    wont: 'will not',
    gotta: 'have to',
    vs: 'versus',
    b4: 'before',
  }),
);

/** Lower case, with no accents or punctuation, and with contractions and short forms written out. */
export function toWords(text: string): string[] {
  const plain = deburr(text.normalize('NFKC').toLowerCase())
    .replace(/[’‘`]/g, "'")
    .replace(/\b(what|how|where|who|that|there|why)'?s\b/g, '$1 is')
    .replace(/\b(did|do|does|is|was|were|are|has|have|could|would|should)n'?t\b/g, '$1 not')
    .replace(/\b(what|how|where|why)'?d\b/g, '$1 did')
    .replace(/'s\b|'/g, '')
    .replace(/%/g, ' percent ');
  const words = plain.match(/\d+(?:[-/.]\d+)+|[\p{L}\d_]+/gu) ?? [];
  return words.flatMap((word) => SHORT_FORMS.get(word)?.split(' ') ?? word);
}

const sortedLetters = (word: string) => [...word].sort().join('');

/** Two letters swapped are one slip of the thumb. */
function slips(typed: string, meant: string): number {
  const edits = distance(typed, meant);
  return edits === 2 && sortedLetters(typed) === sortedLetters(meant) ? 1 : edits;
}

/** Mends a word to the nearest known one, and among equals to the one that `counts` has most often. */
export function createSpeller(counts: Map<string, number>): (word: string) => string {
  const known = [...counts.keys()];
  return (word) => {
    if (counts.has(word) || word.length < 3 || /\d/.test(word)) return word;
    const allowed = word.length < 8 ? 1 : 2;
    const near = known.filter(
      (other) =>
        other[0] === word[0] &&
        // In a short word, a different letter usually makes a different word.
        (word.length > 4 ||
          other.length > word.length ||
          sortedLetters(other) === sortedLetters(word) ||
          /(.)\1/.test(word)) &&
        slips(word, other) <= allowed,
    );
    return minBy(near, (other) => slips(word, other) + 1 / (1 + counts.get(other)!)) ?? word;
  };
}
