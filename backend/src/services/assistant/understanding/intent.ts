import { once } from 'es-toolkit';
import { trainClassifier } from './classifier';
import { EXAMPLES, type Intent } from './examples';
import { CALENDAR_WORDS, readPeriods } from './periods';
import { createSpeller, toWords } from './words';

/** Below this the assistant would rather say that it cannot help than answer another question. */
const MIN_PROBABILITY = 0.45;
/** Which days a period means makes no difference to the intent. */
const ANY_DAY = { today: '2000-01-03' };

const withoutPeriods = (words: string[]) => readPeriods(words.join(' '), ANY_DAY).rest.split(' ');

/** Trained on first use, from the examples. */
export const languageModel = once(() => {
  const examples = Object.entries(EXAMPLES).flatMap(([label, wordings]) =>
    wordings.map((wording) => ({ label: label as Intent, words: toWords(wording) })),
  );
  const counts = new Map<string, number>();
  for (const word of [...CALENDAR_WORDS, ...examples.flatMap(({ words }) => words)])
    counts.set(word, (counts.get(word) ?? 0) + 1);
  const classify = trainClassifier(
    examples.map(({ label, words }) => ({ label, words: withoutPeriods(words) })),
  );

  return {
    knows: (word: string) => counts.has(word),
    respell: createSpeller(counts),
    /** Takes respelled words. */
    intentOf(words: string[]): Intent {
      const { label, probability } = classify(withoutPeriods(words));
      return probability >= MIN_PROBABILITY ? label : 'unsupported';
    },
  };
});
