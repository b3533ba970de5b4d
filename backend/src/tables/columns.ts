import { nameSchema, planogramItemSchema, planogramSchema, skuSchema } from '@shelf-audit/core';
import { z } from 'zod';
import { codeCell, percentCell, wholeNumberCell, yesNoCell } from './cells';
import type { Columns } from './read-table';

const code = {
  headers: [
    'code',
    'SKU code',
    'SKU',
    'SKU ID',
    'product code',
    'item code',
    'item number',
    'article number',
    'barcode',
    'EAN',
    'UPC',
    'GTIN',
  ],
  cell: codeCell.pipe(skuSchema.shape.code),
} as const;

export const skuColumns = {
  code,
  name: {
    headers: [
      'name',
      'SKU name',
      'product name',
      'item name',
      'product',
      'description',
      'product description',
    ],
    cell: skuSchema.shape.name,
    optional: true,
  },
  brand: { headers: ['brand', 'brand name'], cell: skuSchema.shape.brand, optional: true },
  isOwnBrand: {
    headers: ['own_brand', 'is own brand', 'own', 'ours', 'our brand'],
    cell: yesNoCell,
    optional: true,
  },
} as const satisfies Columns;

export const planogramColumns = {
  planogram: {
    headers: ['planogram', 'planogram name', 'program', 'POG'],
    cell: nameSchema,
    optional: true,
  },
  code,
  tier: {
    headers: [
      'tier',
      'tier number',
      'tier no',
      'shelf',
      'shelf number',
      'shelf no',
      'shelf level',
      'level',
    ],
    cell: z
      .string()
      .transform((text) => text.replace(/^(tier|shelf|level)\s*/i, ''))
      .pipe(wholeNumberCell)
      .pipe(planogramItemSchema.shape.tier),
  },
  expectedFacings: {
    headers: [
      'facings',
      'expected facings',
      'facing',
      'number of facings',
      'no of facings',
      'facing count',
      'faces',
      'expected',
      'quantity',
      'qty',
    ],
    cell: wholeNumberCell.pipe(planogramItemSchema.shape.expectedFacings),
  },
  position: {
    headers: ['position', 'position on shelf', 'pos', 'sequence'],
    cell: wholeNumberCell,
    optional: true,
  },
  passThreshold: {
    headers: ['pass_threshold', 'threshold', 'pass mark'],
    cell: percentCell.pipe(planogramSchema.shape.passThreshold),
    optional: true,
  },
} as const satisfies Columns;
