import { z } from 'zod';
import { idSchema, latSchema, lngSchema, nameSchema, timeZoneSchema } from './fields';

export const roleSchema = z.enum(['rep', 'supervisor', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: nameSchema,
  role: roleSchema,
  datasetEnabled: z.boolean(),
  territoryId: idSchema.nullable(),
  distributorIds: z.array(idSchema),
  orgId: idSchema,
  orgName: z.string(),
  /** The organisation is the generated demo. */
  demo: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const DEFAULT_STORE_RADIUS_M = 150;

export const storeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  chain: nameSchema,
  territoryId: idSchema,
  distributorId: idSchema,
  lat: latSchema,
  lng: lngSchema,
  radiusM: z.int().min(1).max(100_000),
  timeZone: timeZoneSchema,
});
export type Store = z.infer<typeof storeSchema>;
