import type { AuditSummary } from '@shelf-audit/core';
import { router } from 'expo-router';
import { ActionButton, Callout, ListRow, Panel } from '@/components/ui';
import { formatMoment } from '@/services/dates';
import { openCamera } from './links';

export function RetakeCard({ audit }: { audit: AuditSummary }) {
  return (
    <Panel testID="retake">
      <ListRow
        title={audit.store.name}
        detail={`${audit.planogramName} · ${formatMoment(audit.capturedAt)}`}
        onPress={() => router.push(`/audit/${audit.id}`)}
      />
      <Callout
        tone="warn"
        icon="return-down-back"
        title="Rejected"
        text={audit.rejectReason ?? ''}
      />
      <ActionButton
        label="Retake"
        aria-label={`Retake ${audit.planogramName} at ${audit.store.name}`}
        icon="camera-outline"
        variant="outline"
        onPress={() => openCamera(audit.visitId, audit.planogramId, audit.id)}
      />
    </Panel>
  );
}
