import {
  countOf,
  DEFAULT_PASS_THRESHOLD,
  planogramInputSchema,
  type PlanogramRecord,
} from '@shelf-audit/core';
import { sumBy, uniqBy } from 'es-toolkit';
import { DataTable, NumberInput, TextInput } from 'react-admin';
import { CreatePage, EditPage, FieldRow } from '../../parts/RecordForm';
import { RecordList, RecordTable } from '../../parts/RecordList';
import { RecordPicker } from '../../parts/RecordPicker';
import { RowsInput } from '../../parts/RowsInput';
import { Tag } from '../../parts/Tag';
import { BayPreview } from './BayPreview';
import { StoresInput } from './StoresInput';

const newItem = (last?: { tier?: unknown }) => ({
  tier: last?.tier ?? 1,
  skuId: null,
  expectedFacings: 1,
});

const form = {
  schema: planogramInputSchema,
  children: (
    <>
      <FieldRow>
        <TextInput source="name" />
        <NumberInput
          source="passThreshold"
          label="Pass threshold, %"
          helperText="An audit also fails when any SKU is missing."
        />
      </FieldRow>
      <StoresInput />
      <BayPreview />
      <RowsInput
        source="items"
        ordered
        title="Items"
        hint="Tier 1 is the top shelf. List each tier’s SKUs from left to right."
        addLabel="Add item"
        newRow={newItem}
      >
        <NumberInput source="tier" label="Tier" min={1} helperText={false} sx={{ maxWidth: 100 }} />
        <RecordPicker source="skuId" reference="skus" label="SKU" helperText={false} />
        <NumberInput
          source="expectedFacings"
          label="Facings"
          min={1}
          helperText={false}
          sx={{ maxWidth: 100 }}
        />
      </RowsInput>
    </>
  ),
};

const COUNTS: Record<string, (planogram: PlanogramRecord) => number | string> = {
  Tiers: ({ items }) => uniqBy(items, (item) => item.tier).length,
  SKUs: ({ items }) => uniqBy(items, (item) => item.skuId).length,
  Facings: ({ items }) => sumBy(items, (item) => item.expectedFacings),
  Stores: ({ storeIds }) => storeIds.length,
  'Pass at': ({ passThreshold }) => `${passThreshold}%`,
};

export const planogramPages = {
  list: (
    <RecordList>
      <RecordTable>
        <DataTable.Col source="name" />
        {Object.entries(COUNTS).map(([label, render]) => (
          <DataTable.Col<PlanogramRecord> key={label} label={label} align="right" render={render} />
        ))}
        <DataTable.Col<PlanogramRecord>
          label="Pictures"
          render={({ warnings }) =>
            warnings.length > 0 ? (
              <Tag tone="warning">{countOf(warnings.length, 'warning')}</Tag>
            ) : (
              <Tag tone="success">Ready</Tag>
            )
          }
        />
      </RecordTable>
    </RecordList>
  ),
  create: (
    <CreatePage
      {...form}
      defaultValues={{ passThreshold: DEFAULT_PASS_THRESHOLD, storeIds: [], items: [newItem()] }}
    />
  ),
  edit: <EditPage {...form} />,
};
