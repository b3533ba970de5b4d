import { aFailingShelf } from '../testing/audits';
import { listChoices } from './choices';

const audit = aFailingShelf();
const creme = { ...audit.skus[4], id: 'F', code: '0042', name: 'Crème Brûlée' };
const guesses = [
  { skuId: 'C', score: 0.7 },
  { skuId: 'B', score: 0.6 },
];
const offered = (search: string) =>
  listChoices(audit, guesses, [audit.skus[0], creme], search).map(
    ({ sku, group }) => `${group}: ${sku.id}`,
  );

test('guesses come first, then the planogram, then the catalogue, each SKU once', () => {
  expect(offered('')).toEqual([
    'Best guesses: C',
    'Best guesses: B',
    'In the planogram: A',
    'Catalogue: F',
  ]);
});

test('a search ignores accents, case and word order, and finds codes', () => {
  expect(offered('BRULEE creme')).toEqual(['Catalogue: F']);
  expect(offered('0042')).toEqual(['Catalogue: F']);
  expect(offered('nothing')).toEqual([]);
});
