import { range, sum, sumBy, uniq } from 'es-toolkit';

const EPOCHS = 12;
const LEARNING_RATE = 0.6;
const WEIGHT_DECAY = 0.0001;
/** How much the meaning counts beside each of the three groups of word features. */
const MEANING_WEIGHT = 2.5;
/** A prime, so that stepping by it visits every example once in a mixed order. */
const STRIDE = 7919;

export interface Sentence {
  words: string[];
  /** From the sentence encoder. */
  meaning: Float32Array;
}

interface SparseVector {
  indexes: Int32Array;
  values: Float32Array;
}

/** Letter runs let "failing" and "failur" count like "fail". */
function letterRuns(word: string): string[] {
  const padded = `<${word}>`;
  return [3, 4, 5].flatMap((size) =>
    range(Math.max(0, padded.length - size + 1)).map((at) => `#${padded.slice(at, at + size)}`),
  );
}

function pairs(words: string[]): string[] {
  const padded = ['^', ...words, '$'];
  return padded.slice(1).map((word, at) => `${padded[at]} ${word}`);
}

const featureGroups = (words: string[]) =>
  [words, pairs(words), words.flatMap(letterRuns)].map((group) => uniq(group));

function softmax(scores: number[]): number[] {
  const top = Math.max(...scores);
  const weights = scores.map((score) => Math.exp(score - top));
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}

function dot(row: Float32Array, { indexes, values }: SparseVector): number {
  let total = 0;
  for (let at = 0; at < indexes.length; at++) total += row[indexes[at]] * values[at];
  return total;
}

function descend(
  row: Float32Array,
  { indexes, values }: SparseVector,
  error: number,
  rate: number,
) {
  for (let at = 0; at < indexes.length; at++)
    row[indexes[at]] -= rate * (error * values[at] + WEIGHT_DECAY * row[indexes[at]]);
}

export type Classifier<Label> = (sentence: Sentence) => { label: Label; probability: number };

/**
 * Logistic regression on a sentence's meaning, which copes with new wordings, and on TF-IDF of its
 * words, word pairs and letter runs, which copes with typos and the trade's own terms.
 */
export function trainClassifier<Label extends string>(
  examples: (Sentence & { label: Label })[],
): Classifier<Label> {
  const labels = uniq(examples.map(({ label }) => label));
  const meaningIndexes = range(examples[0].meaning.length);
  const known = new Map<string, { index: number; uses: number }>();
  for (const feature of examples.flatMap(({ words }) => featureGroups(words).flat())) {
    if (!known.has(feature))
      known.set(feature, { index: meaningIndexes.length + known.size, uses: 0 });
    known.get(feature)!.uses += 1;
  }
  const rarity = (feature: string) =>
    1 + Math.log(examples.length / (1 + (known.get(feature)?.uses ?? 0)));

  function vectorise({ words, meaning }: Sentence): SparseVector {
    const indexes = [...meaningIndexes];
    const values = meaningIndexes.map((index) => meaning[index] * MEANING_WEIGHT);
    for (const group of featureGroups(words)) {
      // Unknown features count toward the length, so that strange words give weak evidence.
      const length = Math.sqrt(sumBy(group, (feature) => rarity(feature) ** 2));
      for (const feature of group.filter((each) => known.has(each))) {
        indexes.push(known.get(feature)!.index);
        values.push(rarity(feature) / length);
      }
    }
    return { indexes: new Int32Array(indexes), values: new Float32Array(values) };
  }

  const weights = labels.map(() => new Float32Array(meaningIndexes.length + known.size));
  const predict = (vector: SparseVector) => softmax(weights.map((row) => dot(row, vector)));

  const vectors = examples.map(vectorise);
  for (const step of range(EPOCHS * examples.length)) {
    const at = (step * STRIDE) % examples.length;
    const rate = LEARNING_RATE / (1 + step / examples.length / 2);
    predict(vectors[at]).forEach((probability, label) =>
      descend(
        weights[label],
        vectors[at],
        probability - Number(labels[label] === examples[at].label),
        rate,
      ),
    );
  }

  return (sentence) => {
    const probabilities = predict(vectorise(sentence));
    const probability = Math.max(...probabilities);
    return { label: labels[probabilities.indexOf(probability)], probability };
  };
}
