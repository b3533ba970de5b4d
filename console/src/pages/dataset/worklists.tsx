import { Button, LinearProgress, Stack } from '@mui/material';
import { worklistInputSchema, type WorklistRecord } from '@shelf-audit/core';
import { sumBy } from 'es-toolkit';
import { DataTable, NumberInput, TextInput, useRecordContext } from 'react-admin';
import { Link } from 'react-router-dom';
import { ArchiveButton } from '../../parts/ArchiveButton';
import { DownloadButton } from '../../parts/DownloadButton';
import { CreatePage, EditPage } from '../../parts/RecordForm';
import { RecordList, RecordTable } from '../../parts/RecordList';
import { RecordPicker } from '../../parts/RecordPicker';
import { RowsInput } from '../../parts/RowsInput';

const newItem = (last?: { targetCount?: unknown }) => ({
  skuId: null,
  targetCount: last?.targetCount ?? 3,
});

const form = {
  schema: worklistInputSchema,
  children: (
    <>
      <TextInput source="name" />
      <RowsInput
        source="items"
        ordered
        title="Target SKUs"
        hint="Every photo, video, voice note and text note counts as one capture."
        addLabel="Add SKU"
        newRow={newItem}
      >
        <RecordPicker source="skuId" reference="skus" label="SKU" helperText={false} />
        <NumberInput
          source="targetCount"
          label="Captures wanted"
          min={1}
          helperText={false}
          sx={{ maxWidth: 160 }}
        />
      </RowsInput>
    </>
  ),
};

function progress({ items }: WorklistRecord) {
  const captured = sumBy(items, (item) => Math.min(item.capturedCount, item.targetCount));
  const wanted = sumBy(items, (item) => item.targetCount);
  return (
    <Stack direction="row" sx={{ gap: 2, alignItems: 'center' }}>
      <LinearProgress
        variant="determinate"
        aria-label="Progress"
        value={(100 * captured) / wanted}
        sx={{ width: 160 }}
      />
      {captured}/{wanted}
    </Stack>
  );
}

function WorklistActions() {
  const { id, name } = useRecordContext<WorklistRecord>()!;
  return (
    <>
      <Button
        component={Link}
        to={`/dataset-captures?${new URLSearchParams({ filter: JSON.stringify({ worklistId: id }) })}`}
      >
        View captures
      </Button>
      <DownloadButton url={`/admin/worklists/${id}/material.zip`} fileName={`${name}.zip`}>
        Download material
      </DownloadButton>
      <ArchiveButton />
    </>
  );
}

export const worklistPages = {
  list: (
    <RecordList>
      <RecordTable>
        <DataTable.Col source="name" />
        <DataTable.Col<WorklistRecord> label="SKUs" render={({ items }) => items.length} />
        <DataTable.Col<WorklistRecord> label="Progress" render={progress} />
      </RecordTable>
    </RecordList>
  ),
  create: <CreatePage {...form} defaultValues={{ items: [newItem()] }} />,
  edit: <EditPage {...form} actions={<WorklistActions />} />,
};
