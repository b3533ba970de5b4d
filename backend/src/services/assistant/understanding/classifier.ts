import { range, sum, sumBy, uniq } from 'es-toolkit';

const EPOCHS = 20;
const LEARNING_RATE = 1.2;
const WEIGHT_DECAY = 0.002;
/** A prime, so that stepping by it visits every example once in a mixed order. */
const STRIDE = 7919;

/** Feature numbers and their values. */
type Vector = [index: number, value: number][];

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

export type Classifier<Label> = (words: string[]) => { label: Label; probability: number };

/** Logistic regression on TF-IDF of words, word pairs and letter runs. Training is repeatable. */
export function trainClassifier<Label extends string>(
  examples: { label: Label; words: string[] }[],
): Classifier<Label> {
  const labels = uniq(examples.map(({ label }) => label));
  const groups = examples.map(({ words }) => featureGroups(words));
  const known = new Map<string, { index: number; uses: number }>();
  for (const feature of groups.flat(2)) {
    if (!known.has(feature)) known.set(feature, { index: known.size, uses: 0 });
    known.get(feature)!.uses += 1;
  }
  const rarity = (feature: string) =>
    1 + Math.log(examples.length / (1 + (known.get(feature)?.uses ?? 0)));

  // Unknown features count toward the length, so that a strange question gives weak evidence.
  const vectorise = (features: string[][]): Vector =>
    features.flatMap((group) => {
      const length = Math.sqrt(sumBy(group, (feature) => rarity(feature) ** 2));
      return group
        .filter((feature) => known.has(feature))
        .map((feature): Vector[number] => [known.get(feature)!.index, rarity(feature) / length]);
    });

  const weights = labels.map(() => new Float32Array(known.size));
  const predict = (vector: Vector) =>
    softmax(weights.map((row) => sumBy(vector, ([index, value]) => row[index] * value)));

  const vectors = groups.map(vectorise);
  for (const step of range(EPOCHS * examples.length)) {
    const at = (step * STRIDE) % examples.length;
    const rate = LEARNING_RATE / (1 + step / examples.length / 4);
    predict(vectors[at]).forEach((probability, label) => {
      const error = probability - Number(labels[label] === examples[at].label);
      const row = weights[label];
      for (const [index, value] of vectors[at])
        row[index] -= rate * (error * value + WEIGHT_DECAY * row[index]);
    });
  }

  return (words) => {
    const probabilities = predict(vectorise(featureGroups(words)));
    const probability = Math.max(...probabilities);
    return { label: labels[probabilities.indexOf(probability)], probability };
  };
}
