import { countOf, type Visit } from '@shelf-audit/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Glyph, ListRow, Panel, SectionLabel } from '@/components/ui';
import { useOutbox, withQueuedCaptures } from '@/domains/outbox';
import { progressOf } from './progress';
import { worklistsQuery } from './queries';

/** Leaves out the worklists of these visits, as only a capture made through a visit does its task. */
export function OpenWorklists({ visits }: { visits: Visit[] }) {
  const waiting = useOutbox();
  const { data = [] } = useQuery(worklistsQuery);
  const tasks = visits.filter(({ status }) => status !== 'completed').flatMap(({ tasks }) => tasks);
  const worklists = data
    .filter(({ id }) => !tasks.some((task) => task.worklistId === id))
    .map((worklist) => ({ ...worklist, ...progressOf(withQueuedCaptures(worklist, waiting)) }))
    .filter(({ captured, wanted }) => captured < wanted);
  if (worklists.length === 0) return null;

  return (
    <>
      <SectionLabel>Dataset worklists</SectionLabel>
      {worklists.map(({ id, name, captured, wanted }) => (
        <Panel key={id} onPress={() => router.push(`/worklist/${id}`)}>
          <ListRow
            icon="albums-outline"
            title={name}
            detail={`${captured} of ${countOf(wanted, 'capture')}`}
            trailing={<Glyph name="chevron-forward" />}
          />
        </Panel>
      ))}
    </>
  );
}
