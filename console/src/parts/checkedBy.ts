import { zodResolver } from '@hookform/resolvers/zod';
import { plainMessage } from '@shelf-audit/core';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

export type FormSchema = z.ZodType<FieldValues, FieldValues>;

/** Checks a form by the schema that the server checks it by. */
export const checkedBy = (schema: FormSchema): Resolver =>
  zodResolver(schema, { error: plainMessage });
