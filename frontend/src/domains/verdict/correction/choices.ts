import { indexSkus, type Audit, type Guess, type Sku } from '@shelf-audit/core';
import { deburr, sortBy, uniqBy } from 'es-toolkit';

export type Group = 'Best guesses' | 'In the planogram' | 'Catalogue';

export interface SkuChoice {
  sku: Sku;
  group: Group;
}

const fold = (text: string) => deburr(text).toLowerCase();

/** The likeliest names first, each once. `found` is the server's answer to the search. */
export function listChoices(
  audit: Pick<Audit, 'skus' | 'items'>,
  guesses: Guess[],
  found: Sku[],
  search: string,
): SkuChoice[] {
  const skus = indexSkus(audit.skus);
  const known = (named: { skuId: string }[]) => named.flatMap(({ skuId }) => skus.get(skuId) ?? []);
  const grouped = (group: Group, members: Sku[]) => members.map((sku) => ({ sku, group }));
  const words = fold(search).split(/\s+/);
  const matches = ({ sku }: SkuChoice) =>
    words.every((word) => fold(`${sku.name} ${sku.brand} ${sku.code}`).includes(word));

  const choices = [
    ...grouped('Best guesses', known(guesses)),
    ...grouped('In the planogram', sortBy(known(audit.items), [(sku) => fold(sku.name)])),
    ...grouped('Catalogue', found),
  ];
  return uniqBy(choices, ({ sku }) => sku.id).filter(matches);
}
