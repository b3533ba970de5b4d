import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { AUDIT_STATUS_PILLS, Pill } from '@/components/ui';

const STATES = {
  ...AUDIT_STATUS_PILLS,
  offline: { label: 'Queued (offline)', tone: 'warn' },
  queued: AUDIT_STATUS_PILLS.analysing,
  done: { label: 'Done', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'bad' },
} satisfies Record<string, ComponentProps<typeof Pill>>;

export function StatePill({ state }: { state: keyof typeof STATES }) {
  const { label, tone } = STATES[state];
  return (
    <View testID="audit-state" role="status" aria-live="polite">
      <Pill label={label} tone={tone} />
    </View>
  );
}
