import { Alert, Box, Button, Card, Stack } from '@mui/material';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import {
  CreateBase,
  EditBase,
  Form,
  Loading,
  SaveButton,
  Title,
  useNotify,
  useRecordContext,
  useRedirect,
  type RaRecord,
} from 'react-admin';
import { Link } from 'react-router-dom';
import { useSection } from '../shell/sections';
import { PAGE_WIDTH } from '../shell/theme';
import { ArchiveButton, archiveWords } from './ArchiveButton';
import { checkedBy, type FormSchema } from './checkedBy';

interface RecordFormProps {
  schema: FormSchema;
  defaultValues?: object;
  /** Buttons for a saved record. */
  actions?: ReactNode;
  /** Below the form. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The record is read again after a change in the footer, such as a new picture. */
const KEEP_TYPING = { keepDirtyValues: true, keepIsSubmitSuccessful: true };

function Fields({
  schema,
  defaultValues,
  actions = <ArchiveButton />,
  footer,
  children,
}: RecordFormProps) {
  const { name, noun } = useSection();
  const record = useRecordContext();
  return (
    <Stack sx={{ maxWidth: PAGE_WIDTH, gap: 2 }}>
      <Title
        title={<>{record ? (record.name ?? `Edit ${noun}`) : `New ${noun}`}</>}
        preferenceKey={false}
      />
      {record?.archived && (
        <Alert severity="info">
          This {noun} is {archiveWords(name).state.toLowerCase()}.
        </Alert>
      )}
      {record?.warnings?.map((warning: string) => (
        <Alert key={warning} severity="warning">
          {warning}
        </Alert>
      ))}
      <Form
        noValidate
        warnWhenUnsavedChanges
        resolver={checkedBy(schema)}
        defaultValues={defaultValues}
        resetOptions={footer ? KEEP_TYPING : undefined}
      >
        <Card>
          <Box sx={{ p: 3, pb: 2 }}>{children}</Box>
          <Stack
            direction="row"
            sx={{ px: 3, py: 2, gap: 1, flexWrap: 'wrap', borderTop: 1, borderColor: 'divider' }}
          >
            <SaveButton icon={<></>} alwaysEnable />
            <Button component={Link} to={`/${name}`} sx={{ mr: 'auto' }}>
              Back
            </Button>
            {record && actions}
          </Stack>
        </Card>
      </Form>
      {footer}
    </Stack>
  );
}

function useAfterSave(goTo: 'list' | 'edit') {
  const { name } = useSection();
  const queryClient = useQueryClient();
  const notify = useNotify();
  const redirect = useRedirect();
  return (record: RaRecord) => {
    void queryClient.invalidateQueries({ refetchType: 'none' });
    notify('Saved.', { type: 'success' });
    redirect(goTo, name, record.id);
  };
}

export function CreatePage({
  goTo = 'list',
  ...form
}: RecordFormProps & { goTo?: 'list' | 'edit' }) {
  return (
    <CreateBase key={useSection().name} mutationOptions={{ onSuccess: useAfterSave(goTo) }}>
      <Fields {...form} />
    </CreateBase>
  );
}

export function EditPage(form: RecordFormProps) {
  return (
    <EditBase
      key={useSection().name}
      mutationMode="pessimistic"
      mutationOptions={{ onSuccess: useAfterSave('list') }}
      loading={<Loading />}
    >
      <Fields {...form} />
    </EditBase>
  );
}

/** Inputs side by side, or stacked where the page is narrow. */
export const FieldRow = ({ children }: { children: ReactNode }) => (
  <Box
    sx={{
      display: 'grid',
      columnGap: 2,
      gridTemplateColumns: 'repeat(auto-fit, minmax(200px, 1fr))',
    }}
  >
    {children}
  </Box>
);
