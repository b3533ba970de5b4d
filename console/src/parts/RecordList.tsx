import AddIcon from '@mui/icons-material/Add';
import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Alert, Button, Card, Stack, Typography } from '@mui/material';
import { importKindSchema } from '@shelf-audit/core';
import type { ReactElement, ReactNode } from 'react';
import {
  BooleanInput,
  DataTable,
  EditButton,
  FilterForm,
  ListBase,
  Pagination,
  SearchInput,
  Title,
  useListContext,
  useResourceDefinition,
  type SortPayload,
} from 'react-admin';
import { Link } from 'react-router-dom';
import { useSection } from '../shell/sections';
import { archiveWords } from './ArchiveButton';

function StartButtons() {
  const { name, noun } = useSection();
  const { hasCreate } = useResourceDefinition();
  return (
    <>
      {importKindSchema.safeParse(name).success && (
        <Button
          component={Link}
          to={`/${name}/import`}
          variant="outlined"
          startIcon={<UploadIcon />}
        >
          Import
        </Button>
      )}
      {hasCreate && (
        <Button component={Link} to={`/${name}/create`} variant="contained" startIcon={<AddIcon />}>
          New {noun}
        </Button>
      )}
    </>
  );
}

function Total() {
  const { noun, title } = useSection();
  const { total } = useListContext();
  return (
    <Typography variant="overline" sx={{ mr: 'auto' }}>
      {total !== undefined && `${total.toLocaleString('en')} ${total === 1 ? noun : title}`}
    </Typography>
  );
}

function Results({
  usualFilter = {},
  children,
}: Pick<RecordListProps, 'usualFilter' | 'children'>) {
  const { title, Icon, hint } = useSection();
  const { total, error, filterValues, refetch } = useListContext();
  if (error)
    return (
      <Alert severity="error" action={<Button onClick={() => refetch()}>Try again</Button>}>
        {error.message}
      </Alert>
    );
  if (total !== 0)
    return (
      <>
        {children}
        <Pagination rowsPerPageOptions={[25, 50, 100]} />
      </>
    );
  const filtered = Object.entries(filterValues).some(
    ([name, value]) => value && value !== usualFilter[name],
  );
  return (
    <Stack
      component={Card}
      sx={{ py: 8, px: 3, gap: 1, alignItems: 'center', textAlign: 'center' }}
    >
      <Icon sx={{ fontSize: 48, color: 'text.secondary' }} />
      <Typography variant="h6" component="h2">
        {filtered ? 'Nothing matches' : `${title} will be listed here`}
      </Typography>
      <Typography color="textSecondary" sx={{ maxWidth: 460 }}>
        {filtered ? 'Change the search or the filters.' : hint}
      </Typography>
    </Stack>
  );
}

interface RecordListProps {
  filters?: ReactElement[];
  actions?: ReactNode;
  sort?: SortPayload;
  /** The filter that the list starts with. */
  usualFilter?: Record<string, string>;
  children: ReactNode;
}

export function RecordList({
  filters = [],
  actions,
  usualFilter,
  sort = { field: 'name', order: 'ASC' },
  children,
}: RecordListProps) {
  const { name, title } = useSection();
  const { hasEdit } = useResourceDefinition();
  const allFilters = [
    <SearchInput
      key="q"
      source="q"
      alwaysOn
      slotProps={{ htmlInput: { 'aria-label': 'Search' } }}
    />,
    ...filters,
    ...(hasEdit
      ? [
          <BooleanInput
            key="archived"
            source="archived"
            label={archiveWords(name).state}
            alwaysOn
          />,
        ]
      : []),
  ];
  return (
    // Without the key, the last section's rows would stand in while these load.
    <ListBase key={name} sort={sort} perPage={25} filterDefaultValues={usualFilter}>
      <Title title={title} preferenceKey={false} />
      <Stack direction="row" sx={{ gap: 1, alignItems: 'center', flexWrap: 'wrap' }}>
        <Total />
        {actions}
        <StartButtons />
      </Stack>
      <FilterForm filters={allFilters} />
      <Results usualFilter={usualFilter}>{children}</Results>
    </ListBase>
  );
}

export function RecordTable({ children }: { children: ReactNode }) {
  const { hasEdit } = useResourceDefinition();
  return (
    <Card sx={{ overflowX: 'auto' }}>
      <DataTable bulkActionButtons={false} size="medium">
        {children}
        {/* A click on the row does the same, but a keyboard needs the link. */}
        {hasEdit && (
          <DataTable.Col align="right" cellSx={() => ({ py: 0 })}>
            <EditButton icon={<></>} />
          </DataTable.Col>
        )}
      </DataTable>
    </Card>
  );
}
