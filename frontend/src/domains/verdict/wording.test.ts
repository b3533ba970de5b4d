import { aScoredAudit, shelfOf } from './testing/audits';
import { formatDistance, headline } from './wording';

test.each([
  ['AAAAABBBBB', 'Every planned facing is there'],
  ['AAAAABBBB_', 'Nothing missing, 1 SKU short'],
  ['AAA__BBB__', '2 SKUs short, under the 80% needed'],
  ['AAAAA_____', '1 SKU missing'],
  ['AAA_______', '1 SKU missing, 1 short'],
])('%s reads "%s"', (found, expected) => {
  expect(headline(aScoredAudit(shelfOf(found), ['AAAAABBBBB']))).toBe(expected);
});

test('distances turn to kilometres where metres would read 1000', () => {
  expect([499.6, 999.6, 12_340].map(formatDistance)).toEqual(['500 m', '1.0 km', '12.3 km']);
});
