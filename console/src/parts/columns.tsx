import { capitalize } from 'es-toolkit';
import { DataTable, DateInput, ReferenceField, SelectInput } from 'react-admin';
import type { SectionName } from '../shell/sections';

/** "in_progress" reads "In progress". */
export const inWords = (value: string): string => capitalize(value.replaceAll('_', ' '));

export const choicesOf = (values: readonly string[]) =>
  values.map((id) => ({ id, name: inWords(id) }));

export const choiceFilter = (source: string, values: readonly string[]) => (
  <SelectInput
    key={source}
    source={source}
    choices={choicesOf(values)}
    sx={{ '&&': { minWidth: 120 } }}
    alwaysOn
  />
);

export const dayFilters = ['from', 'to'].map((source) => (
  <DateInput key={source} source={source} alwaysOn />
));

/** The name of a related record. */
export const NameColumn = ({
  source,
  reference,
  label,
}: {
  source: string;
  reference: SectionName;
  label: string;
}) => (
  <DataTable.Col label={label}>
    <ReferenceField
      source={source}
      reference={reference}
      link={false}
      render={({ referenceRecord }) => referenceRecord?.name}
    />
  </DataTable.Col>
);
