import AddIcon from '@mui/icons-material/Add';
import { Button, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { ArrayInput, SimpleFormIterator, useSimpleFormIterator } from 'react-admin';
import { useFormContext } from 'react-hook-form';

type Row = Record<string, unknown>;

interface RowsInputProps {
  source: string;
  title: string;
  hint: string;
  addLabel: string;
  /** What a new row starts with, given the one above it. */
  newRow: (last?: Row) => Row;
  ordered?: boolean;
  children: ReactNode;
}

function AddRowButton({
  source,
  addLabel,
  newRow,
}: Pick<RowsInputProps, 'source' | 'addLabel' | 'newRow'>) {
  const { add } = useSimpleFormIterator();
  const { getValues } = useFormContext();
  return (
    <Button startIcon={<AddIcon />} onClick={() => add(newRow(getValues(source)?.at(-1)))}>
      {addLabel}
    </Button>
  );
}

/** An editable list of rows. */
export const RowsInput = ({ title, hint, ordered, children, ...add }: RowsInputProps) => (
  <>
    <Typography variant="overline" component="h2" sx={{ mt: 1 }}>
      {title}
    </Typography>
    <Typography variant="body2" color="textSecondary">
      {hint}
    </Typography>
    <ArrayInput source={add.source} label={false}>
      <SimpleFormIterator
        inline
        disableClear
        disableReordering={!ordered}
        addButton={<AddRowButton {...add} />}
      >
        {children}
      </SimpleFormIterator>
    </ArrayInput>
  </>
);
