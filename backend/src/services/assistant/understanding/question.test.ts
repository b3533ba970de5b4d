import { expect, it } from 'vitest';
import { EXAMPLES } from './examples';
import heldOut from './held-out.json';
import { readQuestion } from './question';
import { toWords } from './words';

// A measure only: never copy these into the examples, or change the examples to suit one.
const cases = Object.entries(heldOut).flatMap(([topic, wordings]) =>
  wordings.map((text) => ({ topic, text })),
);

async function topicOf(text: string) {
  const { intent } = await readQuestion(text, { today: '2027-01-06', aliases: [] });
  return intent === 'courtesy' ? 'unsupported' : intent;
}

it('finds the topic of at least 90% of the held-out wordings', async () => {
  const plain = (text: string) => toWords(text).join(' ');
  const learned = new Set(Object.values(EXAMPLES).flat().map(plain));
  const unseen = cases.filter(({ text }) => !learned.has(plain(text)));
  const heard = await Promise.all(unseen.map(({ text }) => topicOf(text)));
  const right = unseen.filter(({ topic }, at) => heard[at] === topic).length;
  console.info(`Right topic: ${right} of ${unseen.length} held-out wordings`);

  expect(unseen.length).toBeGreaterThanOrEqual(100);
  expect(right / unseen.length).toBeGreaterThanOrEqual(0.9);
});
