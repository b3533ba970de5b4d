import { Alert } from '@mui/material';
import {
  taskInputSchema,
  visitInputSchema,
  type VisitRecord,
  type VisitStatus,
} from '@shelf-audit/core';
import { format, parseISO } from 'date-fns';
import {
  BooleanInput,
  DataTable,
  DateInput,
  NumberInput,
  SelectInput,
  useRecordContext,
  useSourceContext,
} from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { ArchiveButton } from '../parts/ArchiveButton';
import { choicesOf, dayFilters, inWords, NameColumn } from '../parts/columns';
import { CreatePage, EditPage, FieldRow } from '../parts/RecordForm';
import { RecordList, RecordTable } from '../parts/RecordList';
import { pickerFilter, RecordPicker } from '../parts/RecordPicker';
import { RowsInput } from '../parts/RowsInput';
import { Tag, type Tone } from '../parts/Tag';

const STATUS_TONES: Record<VisitStatus, Tone> = {
  planned: 'secondary',
  in_progress: 'primary',
  completed: 'success',
  missed: 'error',
};
const TASK_TARGETS = {
  audit: { reference: 'planograms', label: 'Planogram' },
  dataset: { reference: 'worklists', label: 'Worklist' },
} as const;
const IN_FIELD = { inField: true };

const today = () => format(new Date(), 'yyyy-MM-dd');
const newTask = () => ({ type: 'audit', targetId: null, required: true });
const hasStarted = (visit?: VisitRecord) =>
  visit?.status === 'in_progress' || visit?.status === 'completed';

function TaskFields() {
  const { getSource } = useSourceContext();
  const { setValue } = useFormContext();
  const type: keyof typeof TASK_TARGETS = useWatch({ name: getSource('type') }) ?? 'audit';
  return (
    <>
      <SelectInput
        source="type"
        label="Task"
        choices={choicesOf(taskInputSchema.shape.type.options)}
        isRequired
        helperText={false}
        sx={{ maxWidth: 140 }}
        onChange={() => setValue(getSource('targetId'), null)}
      />
      <RecordPicker key={type} source="targetId" helperText={false} {...TASK_TARGETS[type]} />
      <BooleanInput
        source="required"
        label="Required"
        helperText={false}
        fullWidth={false}
        sx={{ mt: 1.25, width: 'auto' }}
      />
    </>
  );
}

function VisitFields() {
  const started = hasStarted(useRecordContext<VisitRecord>());
  return (
    <>
      {started && (
        <Alert severity="info" sx={{ mb: 2 }}>
          Work is recorded on this visit, so its user, store, day and finished tasks stay.
        </Alert>
      )}
      <FieldRow>
        <RecordPicker
          source="userId"
          reference="users"
          label="User"
          filter={IN_FIELD}
          readOnly={started}
        />
        <RecordPicker source="storeId" reference="stores" label="Store" readOnly={started} />
      </FieldRow>
      <FieldRow>
        <DateInput source="date" readOnly={started} />
        <NumberInput
          source="order"
          label="Place in the day"
          helperText="Leave it empty to put the visit last."
        />
      </FieldRow>
      <RowsInput
        source="tasks"
        title="Tasks"
        hint="The visit can be completed once its required tasks are done."
        addLabel="Add task"
        newRow={newTask}
      >
        <TaskFields />
      </RowsInput>
    </>
  );
}

const CancelVisitButton = () => !hasStarted(useRecordContext<VisitRecord>()) && <ArchiveButton />;

const VisitCreate = () => (
  <CreatePage schema={visitInputSchema} defaultValues={{ date: today(), tasks: [newTask()] }}>
    <VisitFields />
  </CreatePage>
);

export const visitPages = {
  list: (
    <RecordList
      sort={{ field: 'date', order: 'ASC' }}
      usualFilter={{ from: today() }}
      filters={[pickerFilter('userId', 'users', 'User'), ...dayFilters]}
    >
      <RecordTable>
        <DataTable.Col<VisitRecord>
          source="date"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ date }) => format(parseISO(date), 'EEE d MMM yyyy')}
        />
        <NameColumn source="userId" reference="users" label="User" />
        <DataTable.Col source="order" label="Place" disableSort />
        <NameColumn source="storeId" reference="stores" label="Store" />
        <DataTable.Col<VisitRecord>
          label="Tasks"
          render={({ tasks }) => tasks.map((task) => task.name).join(', ')}
        />
        <DataTable.Col<VisitRecord>
          label="Done"
          render={({ tasks }) => `${tasks.filter((task) => task.done).length}/${tasks.length}`}
        />
        <DataTable.Col<VisitRecord>
          label="Status"
          render={({ status, archived }) =>
            archived ? (
              <Tag>Cancelled</Tag>
            ) : (
              <Tag tone={STATUS_TONES[status]}>{inWords(status)}</Tag>
            )
          }
        />
      </RecordTable>
    </RecordList>
  ),
  create: VisitCreate,
  edit: (
    <EditPage schema={visitInputSchema} actions={<CancelVisitButton />}>
      <VisitFields />
    </EditPage>
  ),
};
