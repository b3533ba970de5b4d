import { groupBySchema, type GroupBy } from '@shelf-audit/core';
import { useQuery } from '@tanstack/react-query';
import { capitalize } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import {
  Callout,
  Choice,
  ChoiceRow,
  GhostCards,
  Page,
  QueryView,
  SectionLabel,
} from '@/components/ui';
import { useUser } from '@/services/account';
import { api } from '@/services/api';
import { keys, queryClient } from '@/services/cache';
import { formatMoment, useLocalDay } from '@/services/dates';
import { TrendPanel } from './TrendPanel';
import { WeekPanel } from './WeekPanel';

function useDashboard(groupBy: GroupBy) {
  const today = useLocalDay();
  return useQuery({
    queryKey: keys.dashboard.by(groupBy, today),
    queryFn: ({ signal }) => api.dashboard({ query: { groupBy, today } }, { signal }),
  });
}

const reload = () =>
  queryClient.invalidateQueries({ queryKey: keys.dashboard.all }, { cancelRefetch: false });

export function DashboardScreen() {
  const user = useUser();
  const [groupBy, setGroupBy] = useState<GroupBy>('date');
  // The week comes from the first grouping, so that it stays while another loads or is not saved.
  const first = useDashboard('date');
  const trend = useDashboard(groupBy);
  // The tab stays mounted while audits are scored and reviewed elsewhere.
  useFocusEffect(useCallback(() => void reload(), []));

  return (
    <Page
      title="Dashboard"
      subtitle={user.role === 'supervisor' ? 'Your team' : 'Your own work'}
      onRefresh={reload}
    >
      {trend.isRefetchError && (
        <Callout
          tone="warn"
          title={trend.error.message}
          text={`Last updated: ${formatMoment(trend.dataUpdatedAt)}.`}
        />
      )}
      <QueryView query={first} loading={<GhostCards count={2} />}>
        {({ week }) => (
          <>
            <SectionLabel>This week</SectionLabel>
            <WeekPanel week={week} />
            <SectionLabel>Compliance trend</SectionLabel>
            <ChoiceRow label="Group by">
              {groupBySchema.options.map((option) => (
                <Choice
                  key={option}
                  label={capitalize(option)}
                  selected={option === groupBy}
                  onPress={() => setGroupBy(option)}
                />
              ))}
            </ChoiceRow>
            <QueryView query={trend} loading={<GhostCards count={1} />}>
              {(dashboard) => <TrendPanel key={groupBy} dashboard={dashboard} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Page>
  );
}
