import { randomUUID } from 'node:crypto';
import {
  DEFAULT_STORE_RADIUS_M,
  nameSchema,
  storeCodeSchema,
  storeSchema,
  type StoreInput,
} from '@shelf-audit/core';
import { eq } from 'drizzle-orm';
import { isUndefined, omit, omitBy } from 'es-toolkit';
import type { Db } from '../../../db/connection';
import { distributors, stores, territories } from '../../../db/schema';
import { flatMapInTurns } from '../../../in-turns';
import {
  codeCell,
  decimalCell,
  timeZoneCell,
  wholeNumberCell,
  type Columns,
  type Values,
} from '../../../tables';
import type { GroupTable } from '../records/groups';
import { loadTimeZoneCheck } from '../records/stores';
import {
  groupRows,
  indexBy,
  indexCodes,
  keyOf,
  oncePerRecord,
  referTo,
  STAY_ARCHIVED,
} from './lookup';
import type { Importer, Review } from './review';
import { upsertRows } from './upsert';

export const STORE_CODE_HEADERS = [
  'store code',
  'store number',
  'store no',
  'store ID',
  'outlet code',
  'outlet ID',
] as const;
export const CHAIN_HEADERS = ['chain', 'store chain', 'retailer', 'banner'] as const;

/** All are optional, so that a file can update some fields of known stores. */
const columns = {
  code: {
    headers: ['code', ...STORE_CODE_HEADERS],
    cell: codeCell.pipe(storeCodeSchema),
    optional: true,
  },
  name: {
    headers: ['name', 'store name', 'store', 'outlet name', 'outlet'],
    cell: nameSchema,
    optional: true,
  },
  chain: { headers: CHAIN_HEADERS, cell: nameSchema, optional: true },
  territory: {
    headers: ['territory', 'sales territory', 'region', 'area'],
    cell: nameSchema,
    optional: true,
  },
  distributor: {
    headers: ['distributor', 'distributor name', 'wholesaler'],
    cell: nameSchema,
    optional: true,
  },
  lat: {
    headers: ['latitude', 'lat'],
    cell: decimalCell.pipe(storeSchema.shape.lat),
    optional: true,
  },
  lng: {
    headers: ['longitude', 'lng', 'lon', 'long'],
    cell: decimalCell.pipe(storeSchema.shape.lng),
    optional: true,
  },
  radiusM: {
    headers: ['radius_m', 'radius', 'radius in metres'],
    cell: wholeNumberCell.pipe(storeSchema.shape.radiusM),
    optional: true,
  },
  timeZone: { headers: ['time_zone', 'tz'], cell: timeZoneCell, optional: true },
} as const satisfies Columns;

type StoreReview = Review<typeof columns>;
type StoreRow = typeof stores.$inferSelect;

const NEEDED_WHEN_NEW = ['name', 'chain', 'territory', 'distributor', 'lat', 'lng'] as const;

/** Territories or distributors by name. One that is not known yet is created. */
async function loadGroups(
  tx: Db,
  orgId: string,
  review: StoreReview,
  table: GroupTable,
  column: 'territory' | 'distributor',
) {
  const rows = await tx
    .select({ id: table.id, name: table.name, archivedAt: table.archivedAt })
    .from(table)
    .where(eq(table.orgId, orgId));
  const byName = indexBy(rows, (group) => group.name);
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  const added: { id: string; orgId: string; name: string }[] = [];
  return {
    nameOf: (id: string) => names.get(id),
    idOf(row: number, name: string | undefined) {
      if (name === undefined) return undefined;
      if (!byName.has(keyOf(name))) {
        const id = randomUUID();
        added.push({ id, orgId, name });
        byName.set(keyOf(name), { id, name, archivedAt: null });
        names.set(id, name);
        review.note(`New ${column}: ${name}.`);
      }
      return referTo(review, { row, column, text: name, noun: column }, byName.get(keyOf(name)))
        ?.id;
    },
    save: () => upsertRows(tx, table, added),
  };
}

/** Finds a row's store by its code, or else by name and chain. A string says why it cannot tell. */
export function storeFinder(rows: StoreRow[]) {
  const codes = indexCodes(rows);
  const byName = groupRows(rows, (store) => keyOf(store.name));
  return ({
    code,
    name,
    chain,
  }: Partial<Record<'code' | 'name' | 'chain', string>>): StoreRow | string | undefined => {
    const coded = code && (codes.find(code) ?? codes.lostZeros(code));
    if (coded) return coded;
    const namesakes = (name ? (byName.get(keyOf(name)) ?? []) : []).filter(
      (store) => (!chain || keyOf(store.chain) === keyOf(chain)) && !(code && store.code),
    );
    return namesakes.length > 1
      ? `${namesakes.length} stores are named "${name}". Give the store's code.`
      : namesakes[0];
  };
}

function hasAllForNewStore(
  review: StoreReview,
  row: number,
  values: Values<typeof columns>,
): boolean {
  const lacking = NEEDED_WHEN_NEW.filter((column) => values[column] === undefined);
  for (const column of lacking)
    if (review.table.headers[column])
      review.refuse(row, column, 'The cell is empty, and a new store needs it.');
    else
      review.refuseFile(`No column is headed "${review.header(column)}", and new stores need it.`);
  return lacking.length === 0;
}

export const storeImporter: Importer<typeof columns> = {
  columns,
  examples: [
    {
      code: '0042',
      name: 'Harbour Street',
      chain: 'Example Mart',
      territory: 'North',
      distributor: 'Example Wholesale',
      lat: '59.9111',
      lng: '10.7528',
      radiusM: '150',
      timeZone: 'Europe/Oslo',
    },
  ],

  async compare(tx, orgId, review, options) {
    const find = storeFinder(await tx.select().from(stores).where(eq(stores.orgId, orgId)));
    const territory = await loadGroups(tx, orgId, review, territories, 'territory');
    const distributor = await loadGroups(tx, orgId, review, distributors, 'distributor');
    const checkZone = await loadTimeZoneCheck(tx);
    const inWords = (store: StoreInput) => ({
      code: store.code,
      name: store.name,
      chain: store.chain,
      territory: territory.nameOf(store.territoryId),
      distributor: distributor.nameOf(store.distributorId),
      position: `${store.lat}, ${store.lng}`,
      radius: store.radiusM,
      'time zone': store.timeZone,
    });

    const isFirst = oncePerRecord(review);
    const codedNames = new Set(
      await flatMapInTurns(review.table.rows, ({ values: { code, name = '', chain = '' } }) =>
        code ? [keyOf(name, chain)] : [],
      ),
    );
    const changed = await flatMapInTurns(review.table.rows, (entry) => {
      const { row, values } = entry;
      const { code, name = '', chain = '' } = values;
      const identity = code ? 'code' : 'name';
      const stored = find(values);
      if (typeof stored === 'string') return review.refuse(row, identity, stored) ?? [];
      if (!stored && !hasAllForNewStore(review, row, values)) return [];
      if (!stored && !code && codedNames.has(keyOf(name, chain)))
        return (
          review.refuse(
            row,
            'code',
            `Another row is named "${name}" too, so this one needs a code.`,
          ) ?? []
        );
      if (!isFirst(stored?.id ?? (code ? keyOf(code) : keyOf(name, chain)), identity, entry))
        return [];
      if (stored?.archivedAt) review.note(STAY_ARCHIVED);

      const { territory: territoryName, distributor: distributorName, ...fields } = values;
      const given = {
        ...fields,
        territoryId: territory.idOf(row, territoryName),
        distributorId: distributor.idOf(row, distributorName),
      };
      const base = stored
        ? omit(stored, ['archivedAt', 'createdAt'])
        : {
            id: randomUUID(),
            orgId,
            code: null,
            radiusM: DEFAULT_STORE_RADIUS_M,
            timeZone: options.timeZone,
          };
      const store = { ...base, ...omitBy(given, isUndefined) } as Omit<
        StoreRow,
        'archivedAt' | 'createdAt'
      >;
      if (!store.timeZone)
        review.ask(
          'timeZone',
          'Some new stores name no time zone. Add the column, or choose one for them.',
        );
      const badZone = store.timeZone && checkZone(store.timeZone);
      if (badZone) review.refuse(row, 'timeZone', badZone);
      return review.record(row, store.name, inWords(store), stored && inWords(stored))
        ? [store]
        : [];
    });

    return async () => {
      await territory.save();
      await distributor.save();
      await upsertRows(tx, stores, changed);
    };
  },
};
