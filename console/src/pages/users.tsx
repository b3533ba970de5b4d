import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import {
  adminEndpoints,
  LIMITS,
  newUserInputSchema,
  passwordInputSchema,
  roleSchema,
  userInputSchema,
  type Role,
  type UserRecord,
} from '@shelf-audit/core';
import { useState } from 'react';
import {
  AutocompleteArrayInput,
  BooleanInput,
  DataTable,
  Form,
  PasswordInput,
  ReferenceArrayField,
  ReferenceArrayInput,
  SelectInput,
  TextInput,
  useNotify,
  useRecordContext,
} from 'react-admin';
import { useWatch, type FieldValues } from 'react-hook-form';
import { call } from '../api/http';
import { useAction } from '../api/useAction';
import { ArchiveButton } from '../parts/ArchiveButton';
import { checkedBy } from '../parts/checkedBy';
import { choiceFilter, choicesOf, NameColumn } from '../parts/columns';
import { CreatePage, EditPage, FieldRow } from '../parts/RecordForm';
import { RecordList, RecordTable } from '../parts/RecordList';
import { BY_NAME, RecordPicker } from '../parts/RecordPicker';
import { Tag } from '../parts/Tag';

const ROLE_HINTS: Record<Role, string> = {
  rep: 'Visits stores and photographs shelves in the app.',
  supervisor: 'Also reviews audits and sees the team’s trends.',
  admin: 'Uses this console, and not the app.',
};

const NewPasswordInput = ({ label }: { label: string }) => (
  <PasswordInput
    source="password"
    label={label}
    autoComplete="new-password"
    helperText={`At least ${LIMITS.passwordCharacters.min} characters. Pass it on yourself: no mail is sent.`}
  />
);

function UserFields() {
  const role: Role = useWatch({ name: 'role' });
  const isNew = !useRecordContext();
  return (
    <>
      <FieldRow>
        <TextInput source="name" autoFocus />
        <TextInput source="email" type="email" autoComplete="off" />
      </FieldRow>
      <FieldRow>
        <SelectInput
          source="role"
          choices={choicesOf(roleSchema.options)}
          isRequired
          helperText={ROLE_HINTS[role]}
        />
        {isNew && <NewPasswordInput label="Password" />}
      </FieldRow>
      {role !== 'admin' && (
        <>
          <FieldRow>
            <RecordPicker
              source="territoryId"
              reference="territories"
              label="Territory"
              helperText="Optional."
            />
            <ReferenceArrayInput source="distributorIds" reference="distributors" sort={BY_NAME}>
              <AutocompleteArrayInput
                label="Distributors"
                helperText={
                  role === 'supervisor'
                    ? 'They see the audits of these distributors only.'
                    : 'Optional.'
                }
              />
            </ReferenceArrayInput>
          </FieldRow>
          <BooleanInput
            source="datasetEnabled"
            label="Dataset collector"
            helperText="Can record material for worklists."
          />
        </>
      )}
    </>
  );
}

function ResetPasswordButton() {
  const user = useRecordContext<UserRecord>()!;
  const notify = useNotify();
  const [open, setOpen] = useState(false);
  const reset = useAction(
    (body: FieldValues) => call(adminEndpoints.resetPassword, { params: { id: user.id }, body }),
    () => {
      setOpen(false);
      notify('The password is changed.', { type: 'success' });
    },
  );
  return (
    <>
      <Button onClick={() => setOpen(true)}>Reset password</Button>
      <Dialog open={open} onClose={() => setOpen(false)} fullWidth maxWidth="xs">
        <Form
          noValidate
          record={{}}
          resolver={checkedBy(passwordInputSchema)}
          onSubmit={(values: FieldValues) => reset.mutate(values)}
        >
          <DialogTitle>Reset password</DialogTitle>
          <DialogContent>
            <DialogContentText sx={{ mb: 2 }}>
              {user.name} is signed out on every device.
            </DialogContentText>
            <NewPasswordInput label="New password" />
          </DialogContent>
          <DialogActions>
            <Button onClick={() => setOpen(false)}>Cancel</Button>
            <Button type="submit" variant="contained" loading={reset.isPending}>
              Set password
            </Button>
          </DialogActions>
        </Form>
      </Dialog>
    </>
  );
}

export const userPages = {
  recordRepresentation: 'name',
  list: (
    <RecordList filters={[choiceFilter('role', roleSchema.options)]}>
      <RecordTable>
        <DataTable.Col source="name" />
        <DataTable.Col source="email" />
        <DataTable.Col<UserRecord>
          source="role"
          render={({ role, datasetEnabled }) => (
            <>
              <Tag tone={role === 'rep' ? 'secondary' : 'primary'}>{role}</Tag>{' '}
              {datasetEnabled && <Tag>Dataset</Tag>}
            </>
          )}
        />
        <NameColumn source="territoryId" reference="territories" label="Territory" />
        <DataTable.Col label="Distributors">
          <ReferenceArrayField source="distributorIds" reference="distributors" />
        </DataTable.Col>
      </RecordTable>
    </RecordList>
  ),
  create: (
    <CreatePage schema={newUserInputSchema} defaultValues={{ role: 'rep', distributorIds: [] }}>
      <UserFields />
    </CreatePage>
  ),
  edit: (
    <EditPage
      schema={userInputSchema}
      actions={
        <>
          <ResetPasswordButton />
          <ArchiveButton />
        </>
      }
    >
      <UserFields />
    </EditPage>
  ),
};
