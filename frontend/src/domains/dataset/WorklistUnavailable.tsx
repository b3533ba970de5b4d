import { EmptyNote, Page, QueryView } from '@/components/ui';
import type { useWorklist } from './queries';

/** The loading, offline, error and not-found states of a screen that needs a worklist. */
export function WorklistUnavailable({ query }: { query: ReturnType<typeof useWorklist> }) {
  return (
    <Page back title="Dataset worklist" onRefresh={query.refetch}>
      <QueryView query={query}>
        {() => (
          <EmptyNote
            icon="albums-outline"
            title="No longer on your list"
            hint="Your administrator has changed or removed this worklist."
          />
        )}
      </QueryView>
    </Page>
  );
}
