import { Autocomplete, Button, Chip, Stack, TextField } from '@mui/material';
import { adminEndpoints, countOf, type StoreRecord } from '@shelf-audit/core';
import { keyBy, union } from 'es-toolkit';
import { useState } from 'react';
import { useGetList, useGetMany, useGetRecordRepresentation, useInput } from 'react-admin';
import { call } from '../../api/http';
import { useAction } from '../../api/useAction';
import { BY_NAME } from '../../parts/RecordPicker';

const MAX_CHIPS = 12;

/** A planogram can run in thousands of stores, so only the first few are fetched and named. */
export function StoresInput() {
  const { field, fieldState } = useInput({ source: 'storeIds' });
  const chosen: string[] = field.value || [];
  const named = chosen.slice(0, MAX_CHIPS);
  const [q, setQ] = useState('');
  const matches = useGetList<StoreRecord>(
    'stores',
    { filter: { q }, sort: BY_NAME },
    { placeholderData: (last) => last },
  );
  const { data: namedStores } = useGetMany<StoreRecord>(
    'stores',
    { ids: named },
    { enabled: named.length > 0 },
  );
  const stores = keyBy([...(namedStores ?? []), ...(matches.data ?? [])], (store) => store.id);
  const describe = useGetRecordRepresentation('stores');
  const nameOf = (id: string) => (stores[id] ? String(describe(stores[id])) : '…');
  const addAll = useAction(
    () => call(adminEndpoints.matchingStores, { query: { q } }),
    (ids) => {
      field.onChange(union(chosen, ids));
      setQ('');
    },
  );

  return (
    <Stack direction="row" sx={{ gap: 2, alignItems: 'flex-start' }}>
      <Autocomplete
        multiple
        disableCloseOnSelect
        value={chosen}
        onChange={(_, ids) => field.onChange(ids)}
        inputValue={q}
        onInputChange={(_, text, reason) =>
          (reason === 'input' || reason === 'clear') && setQ(text)
        }
        options={matches.data?.map((store) => store.id) ?? []}
        filterOptions={(ids) => ids}
        getOptionKey={(id) => id}
        getOptionLabel={nameOf}
        renderValue={(ids, getItemProps) => [
          ...ids
            .slice(0, MAX_CHIPS)
            .map((id, index) => (
              <Chip {...getItemProps({ index })} key={id} size="small" label={nameOf(id)} />
            )),
          ids.length > MAX_CHIPS && (
            <Chip
              key="more"
              size="small"
              variant="outlined"
              label={`and ${ids.length - MAX_CHIPS} more`}
            />
          ),
        ]}
        renderInput={(input) => (
          <TextField
            {...input}
            label="Stores"
            error={fieldState.invalid}
            helperText={
              fieldState.error?.message ??
              'Search by name, chain or code. Planning an audit at a store adds it here too.'
            }
          />
        )}
      />
      <Button
        variant="outlined"
        sx={{ mt: 1, flexShrink: 0 }}
        disabled={!matches.total}
        loading={addAll.isPending}
        onClick={() => addAll.mutate()}
      >
        {q ? `Add the ${countOf(matches.total ?? 0, 'store')} found` : 'Add all stores'}
      </Button>
    </Stack>
  );
}
