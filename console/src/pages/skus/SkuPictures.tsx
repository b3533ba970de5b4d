import DeleteIcon from '@mui/icons-material/DeleteOutline';
import { Box, IconButton, Stack, Typography } from '@mui/material';
import { endpoints, type Picture, type SkuRecord } from '@shelf-audit/core';
import { useState } from 'react';
import { Confirm, useRecordContext, useRefresh } from 'react-admin';
import { call } from '../../api/http';
import { useAction } from '../../api/useAction';
import { Panel } from '../../parts/Panel';
import { ProtectedPicture } from '../../parts/protectedFiles';
import { PictureUploader } from './PictureUploader';

const SOURCES: Record<Picture['source'], string> = {
  upload: 'Uploaded',
  dataset: 'From a worklist',
  correction: 'From an audit',
};

export function SkuPictures() {
  const sku = useRecordContext<SkuRecord>();
  const [removing, setRemoving] = useState<string>();
  const remove = useAction(
    (id: string) => call(endpoints.withdrawReference, { params: { id } }),
    useRefresh(),
  );
  if (!sku) return null;
  return (
    <Panel
      title="Reference pictures"
      hint="Show the front of one pack, filling the frame. One picture is enough; add one for each pack design. They count from the next audit."
    >
      {sku.pictures.length > 0 && (
        <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
          {sku.pictures.map(({ id, url, source }, index) => (
            <Box key={id}>
              <ProtectedPicture
                url={url}
                alt={`Picture ${index + 1} of ${sku.name}`}
                sx={{ width: 150, height: 150 }}
              />
              <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between' }}>
                <Typography variant="caption" color="textSecondary">
                  {SOURCES[source]}
                </Typography>
                <IconButton
                  aria-label={`Remove picture ${index + 1}`}
                  onClick={() => setRemoving(id)}
                >
                  <DeleteIcon fontSize="small" />
                </IconButton>
              </Stack>
            </Box>
          ))}
        </Stack>
      )}
      <PictureUploader skuId={sku.id} />
      <Confirm
        isOpen={removing !== undefined}
        loading={remove.isPending}
        title="Remove this picture?"
        content="New audits stop using it. Past audits keep their results."
        confirm="Remove"
        onClose={() => setRemoving(undefined)}
        onConfirm={() => remove.mutate(removing!, { onSettled: () => setRemoving(undefined) })}
      />
    </Panel>
  );
}
