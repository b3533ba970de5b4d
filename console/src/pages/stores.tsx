import { DEFAULT_STORE_RADIUS_M, storeInputSchema, type StoreRecord } from '@shelf-audit/core';
import { DataTable, NumberInput, TextInput } from 'react-admin';
import { NameColumn } from '../parts/columns';
import { CreatePage, EditPage, FieldRow } from '../parts/RecordForm';
import { RecordList, RecordTable } from '../parts/RecordList';
import { pickerFilter, RecordPicker } from '../parts/RecordPicker';
import { OWN_TIME_ZONE, TimeZoneInput } from '../parts/TimeZoneInput';

const form = {
  schema: storeInputSchema,
  children: (
    <>
      <FieldRow>
        <TextInput source="name" autoFocus />
        <TextInput source="chain" />
        <TextInput source="code" label="Store code" helperText="Optional. Imports match on it." />
      </FieldRow>
      <FieldRow>
        <RecordPicker source="territoryId" reference="territories" label="Territory" creatable />
        <RecordPicker
          source="distributorId"
          reference="distributors"
          label="Distributor"
          creatable
        />
        <TimeZoneInput />
      </FieldRow>
      <FieldRow>
        <NumberInput source="lat" label="Latitude" />
        <NumberInput source="lng" label="Longitude" />
        <NumberInput
          source="radiusM"
          label="Radius in metres"
          helperText="A photo from farther is off-site."
        />
      </FieldRow>
    </>
  ),
};

export const storePages = {
  recordRepresentation: ({ name, chain, code }: StoreRecord) => `${name} (${code ?? chain})`,
  list: (
    <RecordList
      filters={[
        pickerFilter('territoryId', 'territories', 'Territory'),
        pickerFilter('distributorId', 'distributors', 'Distributor'),
      ]}
    >
      <RecordTable>
        <DataTable.Col source="name" />
        <DataTable.Col source="code" />
        <DataTable.Col source="chain" />
        <NameColumn source="territoryId" reference="territories" label="Territory" />
        <NameColumn source="distributorId" reference="distributors" label="Distributor" />
        <DataTable.Col source="timeZone" disableSort />
      </RecordTable>
    </RecordList>
  ),
  create: (
    <CreatePage
      {...form}
      defaultValues={{ radiusM: DEFAULT_STORE_RADIUS_M, timeZone: OWN_TIME_ZONE }}
    />
  ),
  edit: <EditPage {...form} />,
};
