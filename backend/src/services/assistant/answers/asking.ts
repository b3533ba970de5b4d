import type { User } from '@shelf-audit/core';
import type { Db } from '../../../db/connection';
import type { Focus, Subject } from '../focus';
import type { Period } from '../understanding/periods';
import type { Reading } from '../understanding/question';

/** All that an answer is made from. */
export interface Asking {
  db: Db;
  user: User;
  subject: Subject;
  reading: Reading;
  today: string;
}

/** What the question expressly asks about, if anything. */
export const askedFocuses = ({ reading, subject }: Asking): Focus[] =>
  reading.focuses.length === 0 && reading.reach === 'here' ? [subject.focus] : reading.focuses;

/** Whether to add the figure for what is on screen to a general question. */
export const addsSubject = (asking: Asking): boolean =>
  askedFocuses(asking).length === 0 && asking.reading.reach !== 'everywhere';

/** One bullet an item, and a count for those of `total` that are not shown. */
export const bullets = (items: string[], total = items.length): string =>
  [...items, ...(total > items.length ? [`and ${total - items.length} more`] : [])]
    .map((item) => `\n• ${item}`)
    .join('');

/** A paragraph for each period and record that the question names. */
export async function answerEach(
  asking: Asking,
  usualPeriod: Period,
  describe: (asking: Asking, period: Period, focus?: Focus) => Promise<string>,
): Promise<string> {
  const focuses = askedFocuses(asking);
  const { periods } = asking.reading;
  const paragraphs = (periods.length > 0 ? periods : [usualPeriod]).flatMap((period) =>
    (focuses.length > 0 ? focuses : [undefined]).map((focus) => describe(asking, period, focus)),
  );
  return (await Promise.all(paragraphs)).join('\n\n');
}
