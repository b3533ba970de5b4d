import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Tokenizer } from '@huggingface/tokenizers';
import { groupBy } from 'es-toolkit';
import { SENTENCE_MODEL_DIR } from '../../../paths';

const MAX_TOKENS = 128;

export interface Encoder {
  /** Gives each sentence a unit vector, which is close for sentences that mean much the same. */
  encode(sentences: string[]): Promise<Float32Array[]>;
  /** Whether it is one of the model's 20,000 or so common words. */
  isWord(word: string): boolean;
}

function meanDirection(tokenVectors: Float32Array, size: number): Float32Array {
  const total = new Float32Array(size);
  for (let at = 0; at < tokenVectors.length; at++) total[at % size] += tokenVectors[at];
  const length = Math.hypot(...total);
  return total.map((value) => value / length);
}

export async function loadEncoder(): Promise<Encoder> {
  const { loadModel, Tensor } = await import('@shelf-audit/vision');
  const file = (name: string) => path.join(SENTENCE_MODEL_DIR, name);
  const tokenizer = new Tokenizer(JSON.parse(await readFile(file('tokenizer.json'), 'utf8')), {});
  const model = await loadModel(pathToFileURL(file('model_quantized.onnx')).href, 1);

  async function encode(sentences: string[]) {
    const tokenised = sentences.map((text, index) => ({
      index,
      ids: tokenizer.encode(text).ids.slice(0, MAX_TOKENS),
    }));
    const vectors: Float32Array[] = [];
    // Sentences of one length need no padding.
    for (const batch of Object.values(groupBy(tokenised, ({ ids }) => ids.length))) {
      const ids = BigInt64Array.from(
        batch.flatMap((each) => each.ids),
        BigInt,
      );
      const tensor = (values: BigInt64Array) =>
        new Tensor('int64', values, [batch.length, batch[0].ids.length]);
      const { last_hidden_state: output } = await model.run({
        input_ids: tensor(ids),
        attention_mask: tensor(ids.map(() => 1n)),
        token_type_ids: tensor(ids.map(() => 0n)),
      });
      const [, tokens, size] = output.dims;
      batch.forEach(({ index }, row) => {
        const start = row * tokens * size;
        vectors[index] = meanDirection(
          (output.data as Float32Array).subarray(start, start + tokens * size),
          size,
        );
      });
    }
    return vectors;
  }
  return { encode, isWord: (word) => tokenizer.token_to_id(word) !== undefined };
}
