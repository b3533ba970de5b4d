import { z } from 'zod';

export const idSchema = z.uuid();
export const nameSchema = z.string().trim().min(1, 'Enter a name.').max(200);
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email('Enter an email address.'));
/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);

export const timeZoneSchema = z.string().refine((timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}, 'Enter a time zone such as Europe/Oslo.');

export const namedSchema = z.object({ id: idSchema, name: nameSchema });
export type Named = z.infer<typeof namedSchema>;
