import { AutocompleteInput, ReferenceInput, useCreate } from 'react-admin';
import { useAction } from '../api/useAction';
import type { SectionName } from '../shell/sections';

export const BY_NAME = { field: 'name', order: 'ASC' } as const;

interface RecordPickerProps {
  source: string;
  reference: SectionName;
  label: string;
  filter?: object;
  helperText?: string | false;
  readOnly?: boolean;
  /** For records that are only a name: offers to create the one that is typed. */
  creatable?: boolean;
  /** Read by a list's filter form. */
  alwaysOn?: boolean;
}

/** Chooses one record, searching on the server. */
export function RecordPicker({
  source,
  reference,
  filter,
  label,
  helperText,
  readOnly,
  creatable,
}: RecordPickerProps) {
  const [create] = useCreate();
  const add = useAction((name?: string) =>
    create(reference, { data: { name } }, { returnPromise: true }),
  );
  return (
    <ReferenceInput source={source} reference={reference} filter={filter} sort={BY_NAME}>
      <AutocompleteInput
        label={label}
        helperText={helperText}
        readOnly={readOnly}
        sx={{ minWidth: 180 }}
        {...(creatable && {
          createLabel: 'Type a name to create one',
          onCreate: (name) => add.mutateAsync(name).catch(() => undefined),
        })}
      />
    </ReferenceInput>
  );
}

/** The filter of a list by a related record. */
export const pickerFilter = (source: string, reference: SectionName, label: string) => (
  <RecordPicker
    key={source}
    source={source}
    reference={reference}
    label={label}
    helperText={false}
    alwaysOn
  />
);
