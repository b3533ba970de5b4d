import { z } from 'zod';
import type { Endpoint } from '../api/endpoints';
import { auditStatusSchema } from '../model/audit';
import { captureKindSchema } from '../model/capture';
import { daySchema, idSchema } from '../model/fields';
import { verdictSchema } from '../model/findings';
import { roleSchema } from '../model/organisation';
import { importKindSchema, importOptionsSchema, importReportSchema } from './imports';
import * as inputs from './inputs';
import * as records from './records';

export const MAX_PAGE_SIZE = 100;

const params = z.object({ id: idSchema });
const ok = z.object({ ok: z.literal(true) });

/** Each list heeds the filters that its records have. */
export const recordFilterSchema = z.object({
  q: z.string().trim().max(200).optional(),
  /** Comma-separated. Finds archived records too. */
  ids: z
    .string()
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(MAX_PAGE_SIZE))
    .optional(),
  archived: z.stringbool().default(false),
  territoryId: idSchema.optional(),
  distributorId: idSchema.optional(),
  userId: idSchema.optional(),
  storeId: idSchema.optional(),
  skuId: idSchema.optional(),
  worklistId: idSchema.optional(),
  role: roleSchema.optional(),
  inField: z.stringbool().optional(),
  noPicture: z.stringbool().optional(),
  kind: captureKindSchema.optional(),
  status: auditStatusSchema.optional(),
  verdict: verdictSchema.optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
});
export type RecordFilter = z.infer<typeof recordFilterSchema>;

export const recordQuerySchema = recordFilterSchema.extend({
  sort: z.string().max(50).optional(),
  order: z.enum(['ASC', 'DESC']).default('ASC'),
  page: z.coerce.number<number>().int().min(1).max(1_000_000).default(1),
  perPage: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(25),
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;

const listCall = <Item extends z.ZodType>(path: string, item: Item) =>
  ({
    method: 'GET',
    url: `/admin/${path}`,
    summary: `List and search ${path.replace('-', ' ')}`,
    query: recordQuerySchema,
    response: z.object({ items: z.array(item), total: z.int() }),
  }) as const;

function recordCalls<Item extends z.ZodType, Create extends z.ZodType, Update extends z.ZodType>(
  path: string,
  noun: string,
  schemas: { record: Item; create: Create; update: Update },
) {
  const url = `/admin/${path}`;
  const one = { url: `${url}/:id`, params, response: schemas.record };
  return {
    list: listCall(path, schemas.record),
    get: { ...one, method: 'GET', summary: `One ${noun}` },
    create: {
      method: 'POST',
      url,
      summary: `Create a ${noun}`,
      body: schemas.create,
      response: schemas.record,
    },
    update: { ...one, method: 'PUT', summary: `Edit a ${noun}`, body: schemas.update },
    archive: {
      ...one,
      method: 'PUT',
      url: `${url}/:id/archived`,
      summary: `Archive or restore a ${noun}`,
      body: z.object({ archived: z.boolean() }),
    },
  } as const;
}

const kept = <Item extends z.ZodType, Input extends z.ZodType>(record: Item, input: Input) => ({
  record,
  create: input,
  update: input,
});

const named = kept(records.namedRecordSchema, inputs.namedInputSchema);

/** The calls of each kind of record. Nothing is deleted: an archived user is deactivated, a visit cancelled. */
export const recordEndpoints = {
  territories: recordCalls('territories', 'territory', named),
  distributors: recordCalls('distributors', 'distributor', named),
  users: recordCalls('users', 'user', {
    ...kept(records.userRecordSchema, inputs.userInputSchema),
    create: inputs.newUserInputSchema,
  }),
  stores: recordCalls('stores', 'store', kept(records.storeRecordSchema, inputs.storeInputSchema)),
  skus: recordCalls('skus', 'SKU', kept(records.skuRecordSchema, inputs.skuInputSchema)),
  planograms: recordCalls(
    'planograms',
    'planogram',
    kept(records.planogramRecordSchema, inputs.planogramInputSchema),
  ),
  worklists: recordCalls(
    'worklists',
    'worklist',
    kept(records.worklistRecordSchema, inputs.worklistInputSchema),
  ),
  visits: recordCalls('visits', 'visit', kept(records.visitRecordSchema, inputs.visitInputSchema)),
};
export type RecordKind = keyof typeof recordEndpoints;

const addedPictureSchema = z.object({
  skuCode: z.string(),
  /** False when the SKU had this picture already. */
  added: z.boolean(),
  warnings: z.array(z.string()),
});
export type AddedPicture = z.infer<typeof addedPictureSchema>;

/** The console's other calls that answer in JSON. */
export const adminEndpoints = {
  overview: {
    method: 'GET',
    url: '/admin/overview',
    summary: 'How far set-up has come, and what needs attention',
    response: records.overviewSchema,
  },
  resetPassword: {
    method: 'PUT',
    url: '/admin/users/:id/password',
    summary: "Set a user's password and end their sign-ins",
    params,
    body: inputs.passwordInputSchema,
    response: ok,
  },
  matchingStores: {
    method: 'GET',
    url: '/admin/store-ids',
    summary: 'The ids of all stores that match a filter',
    query: recordFilterSchema,
    response: z.array(idSchema),
  },
  addPicture: {
    method: 'POST',
    url: '/admin/pictures',
    summary: 'Add the raw body as a reference picture of `skuId`, or of the SKU that `path` names',
    query: z.object({ path: z.string().min(1).max(1000), skuId: idSchema.optional() }),
    response: addedPictureSchema,
  },
  listMaterial: listCall('dataset-captures', records.materialRecordSchema),
  acceptMaterial: {
    method: 'POST',
    url: '/admin/dataset-captures/:id/accept',
    summary: 'Use a dataset photo as a reference picture',
    params,
    response: addedPictureSchema,
  },
  listAudits: listCall('audits', records.auditRecordSchema),
  importTable: {
    method: 'POST',
    url: '/admin/imports/:kind',
    summary: 'Preview or apply a CSV or XLSX file sent as the raw body; all or nothing',
    params: z.object({ kind: importKindSchema }),
    query: importOptionsSchema,
    response: importReportSchema,
  },
} as const satisfies Record<string, Endpoint>;
