import { randomUUID } from 'node:crypto';
import {
  countOf,
  DEFAULT_PASS_THRESHOLD,
  PLANOGRAM_MAX_ITEMS,
  type Plan,
  type PlanogramItem,
} from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { planograms, skus } from '../../../db/schema';
import { flatMapInTurns } from '../../../in-turns';
import { countTiersFromTop, distinctValues, leftToRight, planogramColumns } from '../../../tables';
import { noPictureWarnings } from '../picture-warnings';
import { topTierFirst } from '../records/planograms';
import { groupRows, indexBy, indexCodes, keyOf, referTo, STAY_ARCHIVED } from './lookup';
import type { Importer, Review } from './review';
import { upsertRows } from './upsert';

type PlanogramReview = Review<typeof planogramColumns>;
type Rows = PlanogramReview['table']['rows'];

function rowsByPlanogram(
  review: PlanogramReview,
  nameForAll: string | undefined,
): { name: string; rows: Rows }[] {
  const { rows } = review.table;
  if (rows.every(({ values }) => !values.planogram))
    return nameForAll
      ? [{ name: nameForAll, rows }]
      : (review.ask(
          'planogramName',
          'The file names no planogram. Add the column, or give a name.',
        ) ?? []);
  const named = rows.filter(
    ({ row, values }) => values.planogram ?? review.refuse(row, 'planogram', 'The cell is empty.'),
  );
  return [...groupRows(named, ({ values }) => keyOf(values.planogram!)).values()].map((own) => ({
    name: own[0].values.planogram!,
    rows: own,
  }));
}

function thresholdOf(review: PlanogramReview, rows: Rows): number | undefined {
  const [first, dissent] = distinctValues(rows, 'passThreshold');
  if (dissent)
    review.refuse(
      dissent.row,
      'passThreshold',
      `Row ${first.row} gives this planogram another threshold.`,
    );
  return first?.value;
}

export const planogramImporter: Importer<typeof planogramColumns> = {
  columns: planogramColumns,
  examples: [
    {
      planogram: 'Cereal bay',
      code: '0012345678905',
      tier: '1',
      expectedFacings: '4',
      position: '1',
      passThreshold: '80',
    },
    {
      planogram: 'Cereal bay',
      code: '0098765432109',
      tier: '2',
      expectedFacings: '3',
      position: '1',
      passThreshold: '80',
    },
  ],

  async compare(tx, orgId, review, { tiersFrom, planogramName }) {
    if (!tiersFrom)
      review.ask('tiersFrom', 'Say whether the file counts shelves from the top or the bottom.');
    const skuRows = await tx
      .select({ id: skus.id, code: skus.code, archivedAt: skus.archivedAt })
      .from(skus)
      .where(eq(skus.orgId, orgId));
    const [catalogue, codes] = [
      indexCodes(skuRows),
      new Map(skuRows.map(({ id, code }) => [id, code])),
    ];
    const known = indexBy(
      await tx.select().from(planograms).where(eq(planograms.orgId, orgId)),
      (planogram) => planogram.name,
    );

    const readItem = ({
      row,
      values: { code, tier, expectedFacings },
    }: Rows[number]): PlanogramItem[] => {
      const lostZeros = !catalogue.find(code) && catalogue.lostZeros(code);
      const sku = lostZeros
        ? review.refuse(row, 'code', lostZeros)
        : referTo(review, { row, column: 'code', text: code, noun: 'SKU' }, catalogue.find(code));
      return sku ? [{ skuId: sku.id, tier, expectedFacings }] : [];
    };
    const inWords = ({ items, passThreshold }: Plan, tiers: number[]) => ({
      'pass at': `${passThreshold}%`,
      ...Object.fromEntries(
        tiers.map((tier) => [
          `tier ${tier}`,
          items
            .filter((item) => item.tier === tier)
            .map((item) => `${item.expectedFacings} × ${codes.get(item.skuId)}`)
            .join(', '),
        ]),
      ),
    });

    const inFile = rowsByPlanogram(review, planogramName);
    const changed = await flatMapInTurns(inFile, ({ name, rows }) => {
      if (rows.length > PLANOGRAM_MAX_ITEMS)
        return (
          review.refuse(
            rows[PLANOGRAM_MAX_ITEMS].row,
            'code',
            `A planogram holds at most ${countOf(PLANOGRAM_MAX_ITEMS, 'row')}.`,
          ) ?? []
        );
      const listed = leftToRight(rows).flatMap(readItem);
      if (listed.length === 0) return [];
      if (new Set(listed.map((item) => `${item.skuId}/${item.tier}`)).size < listed.length)
        review.note(`${name} lists a SKU twice on one tier. Its facings are added up.`);
      const stored = known.get(keyOf(name));
      if (stored?.archivedAt) review.note(STAY_ARCHIVED);

      const planogram = {
        id: stored?.id ?? randomUUID(),
        orgId,
        name: stored?.name ?? name,
        items: topTierFirst(countTiersFromTop(listed, tiersFrom ?? 'top')),
        passThreshold: thresholdOf(review, rows) ?? stored?.passThreshold ?? DEFAULT_PASS_THRESHOLD,
      };
      const tiers = uniq(
        topTierFirst([...planogram.items, ...(stored?.items ?? [])]).map((item) => item.tier),
      );
      return review.record(
        rows[0].row,
        planogram.name,
        inWords(planogram, tiers),
        stored && inWords(stored, tiers),
      )
        ? [planogram]
        : [];
    });

    const planned = changed.flatMap(({ items }) => items.map((item) => item.skuId));
    for (const { text } of await noPictureWarnings(tx, orgId, planned)) review.note(text);
    return () => upsertRows(tx, planograms, changed);
  },
};
