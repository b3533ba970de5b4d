import { countOf, type Visit } from '@shelf-audit/core';
import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Callout,
  EmptyNote,
  Meter,
  Page,
  Pill,
  QueryView,
  SectionLabel,
} from '@/components/ui';
import { useUser } from '@/services/account';
import { keys, queryClient } from '@/services/cache';
import { formatMoment, useLocalDay } from '@/services/dates';
import { space } from '@/theme';
import { OpenWorklists } from '../dataset/OpenWorklists';
import { SyncBadge } from '../outbox';
import { useItinerary, useLooseEnds } from './hooks';
import { LooseEndCard } from './LooseEndCard';
import { VisitCard } from './VisitCard';

const LOOSE_ENDS_SHOWN = 1;

function DayProgress({ visits }: { visits: Visit[] }) {
  const completed = visits.filter((visit) => visit.status === 'completed').length;
  return (
    <View style={styles.progress}>
      <AppText variant="headline">
        {completed} of {visits.length}
        <AppText ink="secondary"> {visits.length === 1 ? 'visit' : 'visits'} completed</AppText>
      </AppText>
      <Meter label="Visits completed" value={completed} max={visits.length} />
    </View>
  );
}

function LooseEnds() {
  const due = useLooseEnds();
  const [expanded, setExpanded] = useState(false);
  if (due.length === 0) return null;
  const shown = expanded ? due : due.slice(0, LOOSE_ENDS_SHOWN);
  return (
    <>
      <SectionLabel>Needs your attention</SectionLabel>
      {shown.map((audit) => (
        <LooseEndCard key={audit.id} audit={audit} />
      ))}
      {shown.length < due.length && (
        <ActionButton
          variant="ghost"
          label={`Show ${countOf(due.length - shown.length, 'more audit')}`}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

export function TodayScreen() {
  const user = useUser();
  const today = useLocalDay();
  const day = useItinerary();
  const visits = day.data;
  const refresh = () =>
    Promise.all([
      day.refetch(),
      queryClient.invalidateQueries({ queryKey: keys.audits.unsettled }),
    ]);

  return (
    <Page
      title="Today"
      subtitle={format(parseISO(today), 'EEE d MMM')}
      action={<SyncBadge />}
      onRefresh={refresh}
    >
      {user.demo && (
        <View style={styles.demo}>
          <Pill label="Demo" tone="accent" />
          <AppText variant="caption" ink="secondary" style={styles.shrink}>
            Made-up stores and products.
          </AppText>
        </View>
      )}
      {day.isRefetchError && (
        <Callout
          tone="warn"
          title={day.error.message}
          text={`Last updated: ${formatMoment(day.dataUpdatedAt)}.`}
        />
      )}
      {visits && visits.length > 0 && <DayProgress visits={visits} />}
      <LooseEnds />
      <QueryView query={day}>
        {(visits) =>
          visits.length === 0 ? (
            <EmptyNote
              icon="calendar-clear-outline"
              title="No visits scheduled today."
              hint="Visits appear here when your administrator plans them."
            >
              <ActionButton
                label="Check again"
                variant="outline"
                busy={day.isFetching}
                onPress={() => void refresh()}
              />
            </EmptyNote>
          ) : (
            <>
              <SectionLabel>Itinerary</SectionLabel>
              {visits.map((visit, index) => (
                <VisitCard key={visit.id} visit={visit} stop={index + 1} />
              ))}
            </>
          )
        }
      </QueryView>
      {user.datasetEnabled && visits && <OpenWorklists visits={visits} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm, marginBottom: space.sm },
  demo: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});
