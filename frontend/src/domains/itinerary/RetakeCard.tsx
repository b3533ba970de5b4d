import type { AuditSummary } from '@shelf-audit/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ActionButton, AppText, Panel, Tappable } from '@/components/ui';
import { formatMoment } from '@/services/dates';
import { makeStyles, size, space } from '@/theme';
import { openCamera } from './links';

export function RetakeCard({ audit }: { audit: AuditSummary }) {
  const styles = useStyles();
  return (
    <Panel testID="retake" style={styles.card}>
      <View style={styles.head}>
        <Tappable
          role="link"
          onPress={() => router.push(`/audit/${audit.id}`)}
          style={styles.names}
        >
          <AppText variant="strong">{audit.store.name}</AppText>
          <AppText variant="caption" ink="secondary">
            {audit.planogramName} · {formatMoment(audit.capturedAt)}
          </AppText>
        </Tappable>
        <ActionButton
          label="Retake"
          aria-label={`Retake ${audit.planogramName}`}
          onPress={() => openCamera(audit.visitId, audit.planogramId, audit.id)}
        />
      </View>
      <AppText variant="small">{audit.rejectReason}</AppText>
    </Panel>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: space.sm, backgroundColor: colors.warnTint, borderColor: colors.warn },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.ms },
  names: { flex: 1, minHeight: size.touch, justifyContent: 'center', gap: 2 },
}));
