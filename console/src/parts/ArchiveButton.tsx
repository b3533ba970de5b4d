import { Button } from '@mui/material';
import { recordEndpoints, type RecordKind } from '@shelf-audit/core';
import { useState } from 'react';
import { Confirm, useRecordContext, useRefresh } from 'react-admin';
import { call } from '../api/http';
import { useAction } from '../api/useAction';
import { useSection, type SectionName } from '../shell/sections';

const PLAIN = {
  archive: 'Archive',
  restore: 'Restore',
  state: 'Archived',
  effect: 'It can no longer be chosen for new work. Past audits keep it, and you can restore it.',
};
const OFF_VISITS = {
  effect: `${PLAIN.effect} It is taken off upcoming visits, and those left with no task are cancelled.`,
};

const WORDS: Partial<Record<SectionName, Partial<typeof PLAIN>>> = {
  users: {
    archive: 'Deactivate',
    restore: 'Reactivate',
    state: 'Deactivated',
    effect: 'They are signed out at once, on every device. Their audits are kept.',
  },
  visits: {
    archive: 'Cancel visit',
    state: 'Cancelled',
    effect: 'It leaves the user’s day. You can restore it.',
  },
  stores: { effect: `${PLAIN.effect} Its upcoming visits are cancelled.` },
  planograms: OFF_VISITS,
  worklists: OFF_VISITS,
};

export const archiveWords = (section: SectionName) => ({ ...PLAIN, ...WORDS[section] });

export function ArchiveButton() {
  const { name } = useSection();
  const record = useRecordContext()!;
  const refresh = useRefresh();
  const [asking, setAsking] = useState(false);
  const words = archiveWords(name);
  const change = useAction(
    (archived: boolean) =>
      call(recordEndpoints[name as RecordKind].archive, {
        params: { id: record.id },
        body: { archived },
      }),
    refresh,
  );

  if (record.archived)
    return (
      <Button variant="outlined" loading={change.isPending} onClick={() => change.mutate(false)}>
        {words.restore}
      </Button>
    );
  return (
    <>
      <Button color="error" onClick={() => setAsking(true)}>
        {words.archive}
      </Button>
      <Confirm
        isOpen={asking}
        loading={change.isPending}
        title={<>{[words.archive, record.name].join(' ').trim()}?</>}
        cancel="Keep"
        content={words.effect}
        confirm={words.archive}
        onClose={() => setAsking(false)}
        onConfirm={() => change.mutate(true, { onSettled: () => setAsking(false) })}
      />
    </>
  );
}
