import type { AuditSummary } from '@shelf-audit/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ActionButton, AppText, Panel, Tappable } from '@/components/ui';
import { formatMoment } from '@/services/dates';
import { makeStyles, size, space } from '@/theme';
import { openCamera } from './links';

function explain({ status, rejectReason }: AuditSummary): string {
  if (status === 'rejected') return `Rejected: ${rejectReason}`;
  if (status === 'failed') return "The photo couldn't be analysed.";
  return 'Not submitted, so it has not gone for review.';
}

export function LooseEndCard({ audit }: { audit: AuditSummary }) {
  const styles = useStyles();
  const open = () => router.push(`/audit/${audit.id}`);
  const retake = () => openCamera(audit.visitId, audit.planogramId, audit.id);
  const action =
    audit.status === 'done'
      ? { label: 'Open', onPress: open }
      : { label: 'Retake', onPress: retake };
  return (
    <Panel testID="loose-end" style={styles.card}>
      <View style={styles.head}>
        <Tappable role="link" onPress={open} style={styles.names}>
          <AppText variant="strong">{audit.store.name}</AppText>
          <AppText variant="caption" ink="secondary">
            {audit.planogramName} · {formatMoment(audit.capturedAt)}
          </AppText>
        </Tappable>
        <ActionButton {...action} aria-label={`${action.label} ${audit.planogramName}`} />
      </View>
      <AppText variant="small">{explain(audit)}</AppText>
    </Panel>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: space.sm, backgroundColor: colors.warnTint, borderColor: colors.warn },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.ms },
  names: { flex: 1, minHeight: size.touch, justifyContent: 'center', gap: 2 },
}));
