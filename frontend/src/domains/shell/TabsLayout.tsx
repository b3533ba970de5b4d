import type { QueryKey } from '@tanstack/react-query';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '@/components/ui';
import { useUser } from '@/services/account';
import { keys, queryClient } from '@/services/cache';
import { font, size, useLook } from '@/theme';
import { useLooseEnds } from '../itinerary';
import { useOutbox } from '../outbox';

type TabIcon = 'today' | 'time' | 'checkmark-done-circle' | 'stats-chart' | 'settings';

const tab = (title: string, icon: TabIcon, attention = 0) => ({
  title,
  tabBarAccessibilityLabel: attention ? `${title}, ${attention} needing attention` : title,
  tabBarBadge: attention || undefined,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Glyph
      name={focused ? icon : `${icon}-outline`}
      size={24}
      ink={focused ? 'accent' : 'secondary'}
    />
  ),
});

const SHOWN_BY_TAB: Record<string, QueryKey[]> = {
  today: [keys.visits.days, keys.audits.unsettled],
  history: [keys.audits.lists],
  review: [keys.audits.lists],
  dashboard: [keys.dashboard.all],
};

/** Tabs stay mounted, so nothing else would refresh one when the user comes back to it. */
function refreshTab(name: string): void {
  for (const queryKey of SHOWN_BY_TAB[name] ?? [])
    void queryClient.refetchQueries(
      { queryKey, type: 'active', stale: true },
      { cancelRefetch: false },
    );
}

export function TabsLayout() {
  const { role } = useUser();
  const { colors } = useLook();
  const insets = useSafeAreaInsets();
  const looseEnds = useLooseEnds().length;
  const stuck = useOutbox().filter((item) => item.syncState === 'error').length;

  return (
    <Tabs
      screenListeners={({ route }) => ({ focus: () => refreshTab(route.name) })}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        // Reaches into the tab's padding, so that five labels fit a 320 screen.
        tabBarLabelStyle: {
          fontFamily: font.medium,
          fontSize: 11,
          lineHeight: 16,
          maxWidth: 96,
          marginHorizontal: -4,
        },
        tabBarBadgeStyle: {
          backgroundColor: colors.badFill,
          color: colors.onFill,
          fontFamily: font.semibold,
          fontSize: 11,
        },
        tabBarStyle: {
          height: size.bar + insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      }}
    >
      <Tabs.Screen name="today" options={tab('Today', 'today', looseEnds)} />
      <Tabs.Screen name="history" options={tab('History', 'time')} />
      <Tabs.Protected guard={role === 'supervisor'}>
        <Tabs.Screen name="review" options={tab('Review', 'checkmark-done-circle')} />
      </Tabs.Protected>
      <Tabs.Screen name="dashboard" options={tab('Dashboard', 'stats-chart')} />
      <Tabs.Screen name="settings" options={tab('Settings', 'settings', stuck)} />
    </Tabs>
  );
}
