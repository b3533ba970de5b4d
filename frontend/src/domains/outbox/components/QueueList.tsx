import { Fragment, useState } from 'react';
import { ActionButton, GhostCards, ListRow, notify, Panel, Rule } from '@/components/ui';
import { useOnline } from '@/services/connectivity';
import { syncNow } from '../actions';
import { useOutbox, useOutboxLoaded } from '../hooks';
import { QueueRow } from './QueueRow';

const PAGE = 20;

export function QueueList() {
  const items = useOutbox();
  const loaded = useOutboxLoaded();
  const online = useOnline();
  const [shown, setShown] = useState(PAGE);

  if (!loaded) return <GhostCards count={1} />;
  if (items.length === 0)
    return (
      <Panel>
        <ListRow
          icon="cloud-done-outline"
          tone="good"
          title="Everything is synced"
          detail="Work done offline waits here until it is sent."
        />
      </Panel>
    );

  return (
    <Panel>
      {items.slice(0, shown).map((item) => (
        <Fragment key={item.id}>
          <QueueRow item={item} queue={items} online={online} />
          <Rule />
        </Fragment>
      ))}
      {items.length > shown && (
        <ActionButton
          label={`Show more (${items.length - shown})`}
          variant="ghost"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      <ActionButton
        label="Sync now"
        icon="sync"
        variant="ghost"
        disabled={!online}
        onPress={() => syncNow().catch((error) => notify.failure("Couldn't sync", error))}
      />
    </Panel>
  );
}
