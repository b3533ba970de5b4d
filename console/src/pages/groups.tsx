import { namedInputSchema } from '@shelf-audit/core';
import { DataTable, TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../parts/RecordForm';
import { RecordList, RecordTable } from '../parts/RecordList';

const form = { schema: namedInputSchema, children: <TextInput source="name" autoFocus /> };

/** Territories and distributors: both are a name that groups stores. */
export const groupPages = {
  list: (
    <RecordList>
      <RecordTable>
        <DataTable.Col source="name" />
        <DataTable.NumberCol source="storeCount" label="Stores" disableSort />
      </RecordTable>
    </RecordList>
  ),
  create: <CreatePage {...form} />,
  edit: <EditPage {...form} />,
};
