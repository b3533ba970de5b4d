import { once } from 'es-toolkit';
import { trainClassifier, type Sentence } from './classifier';
import { EXAMPLES, type Intent } from './examples';
import { loadEncoder } from './meaning';
import { CALENDAR_WORDS, readPeriods } from './periods';
import { createSpeller, NAME, toWords } from './words';

/** Below this the assistant would rather say that it cannot help than answer another question. */
const MIN_PROBABILITY = 0.5;
/** Which days a period means makes no difference to the intent. */
const ANY_DAY = { today: '2000-01-03' };

export interface LanguageModel {
  /** Whether the word is in the calendar, or in an example that is within scope. */
  knows(word: string): boolean;
  respell(word: string): string;
  /** Takes respelled words. */
  intentOf(words: string[]): Promise<Intent>;
}

/** Learns from the examples on the first call, which takes a few seconds. */
export const languageModel = once(async (): Promise<LanguageModel> => {
  const { encode, isWord } = await loadEncoder();
  const examples = Object.entries(EXAMPLES).flatMap(([label, wordings]) =>
    wordings.map((wording) => ({ label: label as Intent, words: toWords(wording) })),
  );
  const counts = new Map<string, number>();
  for (const word of [...CALENDAR_WORDS, ...examples.flatMap(({ words }) => words)])
    counts.set(word, (counts.get(word) ?? 0) + 1);
  const inScope = examples.filter(({ label }) => label !== 'unsupported');
  const known = new Set([...CALENDAR_WORDS, ...inScope.flatMap(({ words }) => words)]);
  const mend = createSpeller(counts);

  async function toSentences(wordings: string[][]): Promise<Sentence[]> {
    const texts = wordings.map((words) => words.join(' '));
    const meanings = await encode(texts.map((text) => text.replaceAll(NAME, 'that store')));
    return texts.map((text, at) => ({
      words: readPeriods(text, ANY_DAY).rest.split(' '),
      meaning: meanings[at],
    }));
  }

  const sentences = await toSentences(examples.map(({ words }) => words));
  const classify = trainClassifier(examples.map(({ label }, at) => ({ ...sentences[at], label })));
  return {
    knows: (word) => known.has(word),
    respell: (word) => (word.length > 3 && isWord(word) ? word : mend(word)),
    async intentOf(words) {
      const [sentence] = await toSentences([words]);
      const { label, probability } = classify(sentence);
      return probability >= MIN_PROBABILITY ? label : 'unsupported';
    },
  };
});
