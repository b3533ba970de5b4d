import { formatPct, type Task, type Visit } from '@shelf-audit/core';
import { sumBy, uniqBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  AUDIT_STATUS_PILLS,
  FigureStrip,
  Glyph,
  ListRow,
  Panel,
  Pill,
  Rule,
  Tappable,
  VERDICT_PILLS,
} from '@/components/ui';
import { size, space } from '@/theme';
import { useQueuedCapture } from '../outbox';
import { useAudit } from '../verdict/useAudit';
import { openCamera } from './links';
import { PlanogramSheet } from './PlanogramSheet';

interface Props {
  visit: Visit;
  task: Task;
}

const describe = (task: Task) =>
  `${task.required ? 'Required' : 'Optional'} · ${task.done ? 'Done' : 'To do'}`;

function LatestAudit({ id, bay }: { id: string; bay: string }) {
  const queued = useQueuedCapture(id) !== undefined;
  const { data: audit } = useAudit(id, !queued);
  const status = queued ? 'queued' : audit?.status;
  const spoken = [`Result for ${bay}`, audit?.verdict, status && AUDIT_STATUS_PILLS[status].label];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => router.push(`/audit/${id}`)}
      style={styles.result}
    >
      <View style={styles.verdict}>
        {audit?.verdict && <Pill {...VERDICT_PILLS[audit.verdict]} />}
        <AppText variant="label">
          {audit && audit.compliancePct !== null
            ? formatPct(audit.compliancePct, audit.passThreshold)
            : 'Result'}
        </AppText>
        {status && <Pill {...AUDIT_STATUS_PILLS[status]} />}
      </View>
      <Glyph name="chevron-forward" />
    </Tappable>
  );
}

export function AuditTaskCard({ visit, task }: Props) {
  const [showingPlan, setShowingPlan] = useState(false);
  const planogram = visit.planograms.find(({ id }) => id === task.planogramId);
  if (!planogram) return null;
  const { name, items } = planogram;
  const action = task.done ? 'Retake' : 'Capture';

  return (
    <Panel testID="task">
      <ListRow
        icon={task.done ? 'checkmark' : 'grid-outline'}
        tone={task.done ? 'good' : 'accent'}
        title={name}
        detail={`Audit · ${describe(task)}`}
      />
      <FigureStrip
        figures={[
          { label: 'SKUs', value: String(uniqBy(items, (item) => item.skuId).length) },
          { label: 'Facings', value: String(sumBy(items, (item) => item.expectedFacings)) },
          { label: 'To pass', value: `${planogram.passThreshold}%` },
        ]}
      />
      {task.auditId && (
        <>
          <LatestAudit id={task.auditId} bay={name} />
          <Rule />
        </>
      )}
      <View style={styles.actions}>
        <ActionButton
          label="Planogram"
          aria-label={`Planogram for ${name}`}
          variant="ghost"
          onPress={() => setShowingPlan(true)}
          style={styles.grow}
        />
        {visit.status !== 'completed' && (
          <ActionButton
            label={action}
            aria-label={`${action} ${name}`}
            icon="camera-outline"
            variant="outline"
            onPress={() => openCamera(visit.id, planogram.id, task.auditId)}
            style={styles.grow}
          />
        )}
      </View>
      {showingPlan && (
        <PlanogramSheet
          planogram={planogram}
          skus={visit.skus}
          onClose={() => setShowingPlan(false)}
        />
      )}
    </Panel>
  );
}

export function DatasetTaskCard({ visit, task }: Props) {
  const worklist = visit.worklists.find(({ id }) => id === task.worklistId);
  if (!worklist) return null;
  return (
    <Panel
      testID="task"
      onPress={() => router.push(`/worklist/${worklist.id}?visitId=${visit.id}`)}
    >
      <ListRow
        icon={task.done ? 'checkmark' : 'albums-outline'}
        tone={task.done ? 'good' : 'accent'}
        title={worklist.name}
        detail={`Dataset · ${describe(task)}`}
        trailing={<Glyph name="chevron-forward" />}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  result: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  verdict: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1 },
});
