import { Box, Button, Card, Stack, Typography } from '@mui/material';
import {
  adminEndpoints,
  captureKindSchema,
  QUALITY_FLAG_LABELS,
  type MaterialRecord,
} from '@shelf-audit/core';
import { format } from 'date-fns';
import {
  RecordContextProvider,
  ReferenceField,
  useListContext,
  useNotify,
  useRefresh,
} from 'react-admin';
import { call } from '../../api/http';
import { useAction } from '../../api/useAction';
import { choiceFilter } from '../../parts/columns';
import { RecordList } from '../../parts/RecordList';
import { pickerFilter } from '../../parts/RecordPicker';
import { Tag } from '../../parts/Tag';
import { MaterialViewer } from './MaterialViewer';

function AcceptButton({ id }: { id: string }) {
  const notify = useNotify();
  const refresh = useRefresh();
  const accept = useAction(
    () => call(adminEndpoints.acceptMaterial, { params: { id } }),
    ({ warnings }) => {
      refresh();
      if (warnings.length > 0)
        notify(warnings[0], { type: 'warning', messageArgs: { _: warnings[0] } });
    },
  );
  return (
    <Button variant="outlined" loading={accept.isPending} onClick={() => accept.mutate()}>
      Accept as reference
    </Button>
  );
}

const MaterialCard = ({ material }: { material: MaterialRecord }) => (
  <RecordContextProvider value={material}>
    <Stack component={Card} role="article" sx={{ p: 2, gap: 1 }}>
      <MaterialViewer material={material} />
      <ReferenceField source="skuId" reference="skus" />
      <Typography variant="caption" color="textSecondary" component="div">
        <ReferenceField
          source="userId"
          reference="users"
          link={false}
          render={({ referenceRecord }) => referenceRecord?.name}
        />
        {format(material.capturedAt, ' · d MMM yyyy, HH:mm')}
      </Typography>
      <Stack direction="row" sx={{ gap: 0.5, flexWrap: 'wrap', mb: 'auto' }}>
        <Tag>{material.kind}</Tag>
        {material.qualityFlags.map((flag) => (
          <Tag key={flag} tone="warning">
            {QUALITY_FLAG_LABELS[flag]}
          </Tag>
        ))}
        {material.accepted && <Tag tone="success">Reference</Tag>}
      </Stack>
      {material.kind === 'photo' && !material.accepted && <AcceptButton id={material.id} />}
    </Stack>
  </RecordContextProvider>
);

function MaterialGrid() {
  const { data = [] } = useListContext<MaterialRecord>();
  return (
    <Box
      sx={{ display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fill, minmax(250px, 1fr))' }}
    >
      {data.map((material) => (
        <MaterialCard key={material.id} material={material} />
      ))}
    </Box>
  );
}

const filters = [
  pickerFilter('worklistId', 'worklists', 'Worklist'),
  choiceFilter('kind', captureKindSchema.options),
];

export const MaterialList = () => (
  <RecordList sort={{ field: 'capturedAt', order: 'DESC' }} filters={filters}>
    <MaterialGrid />
  </RecordList>
);
