import { Alert, LinearProgress, Stack } from '@mui/material';
import { adminEndpoints, countOf, LIMITS } from '@shelf-audit/core';
import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { HttpError, useRefresh } from 'react-admin';
import type { FileWithPath } from 'react-dropzone';
import { call } from '../../api/http';
import { useAction } from '../../api/useAction';
import { DropArea } from '../../parts/DropArea';

type Outcome = { state: 'added' | 'known' | 'refused'; notes: string[] };

const MAX_BYTES = LIMITS.fileBytes.photo;
/** What comes along when a whole folder is dropped. */
const BYSTANDER = /^\.|^thumbs\.db$|\.(csv|xlsx|txt|ini)$/i;

async function upload(file: FileWithPath, skuId?: string): Promise<Outcome> {
  const path = (file.webkitRelativePath || file.path || file.name).replace(/^\.?\//, '');
  const refused = (cause: string): Outcome => ({ state: 'refused', notes: [`${path}: ${cause}`] });
  if (file.size > MAX_BYTES) return refused(`The file is over ${MAX_BYTES / 2 ** 20} MB.`);
  try {
    const { added, warnings } = await call(adminEndpoints.addPicture, {
      query: { path, skuId },
      body: file,
    });
    return { state: added ? 'added' : 'known', notes: warnings };
  } catch (error) {
    if (!(error instanceof HttpError) || error.status === 401) throw error;
    return refused(error.message);
  }
}

function Summary({ outcomes }: { outcomes: Outcome[] }) {
  const having = (state: Outcome['state']) => outcomes.filter((outcome) => outcome.state === state);
  const [added, known, refused] = [having('added'), having('known'), having('refused')];
  return (
    <Stack sx={{ gap: 1 }}>
      <Alert severity={refused.length > 0 ? 'info' : 'success'}>
        {countOf(added.length, 'picture')} added
        {known.length > 0 && `, ${known.length} already there`}
        {refused.length > 0 && `, ${refused.length} refused`}.
      </Alert>
      {refused.map(({ notes }, index) => (
        <Alert key={index} severity="error">
          {notes}
        </Alert>
      ))}
      {uniq(added.flatMap(({ notes }) => notes)).map((note) => (
        <Alert key={note} severity="warning">
          {note}
        </Alert>
      ))}
    </Stack>
  );
}

interface PictureUploaderProps {
  /** Without it, each file's name says which SKU it shows. */
  skuId?: string;
  /** Another way to choose files. */
  children?: (send: (files: FileWithPath[]) => void, busy: boolean) => ReactNode;
}

export function PictureUploader({ skuId, children }: PictureUploaderProps) {
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  const uploading = useAction(async (files: FileWithPath[]) => {
    setOutcomes([]);
    for (const file of files) {
      const outcome = await upload(file, skuId);
      setOutcomes((earlier) => [...earlier, outcome]);
    }
  }, useRefresh());
  const send = (files: FileWithPath[]) =>
    uploading.mutate(files.filter((file) => files.length === 1 || !BYSTANDER.test(file.name)));

  return (
    <>
      <DropArea
        multiple
        label="Choose pictures"
        hint={`Or drop them here. JPEG, PNG, WebP or HEIC, up to ${MAX_BYTES / 2 ** 20} MB each.`}
        disabled={uploading.isPending}
        onFiles={send}
      />
      {children?.(send, uploading.isPending)}
      {uploading.isPending && (
        <LinearProgress
          variant="determinate"
          aria-label="Uploading"
          value={(100 * outcomes.length) / uploading.variables.length}
        />
      )}
      {uploading.isSuccess && <Summary outcomes={outcomes} />}
    </>
  );
}
