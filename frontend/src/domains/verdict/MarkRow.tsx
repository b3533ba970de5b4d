import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuditMarks } from '@/components/ui';
import { space } from '@/theme';

export function MarkRow({ audit }: Pick<ComponentProps<typeof AuditMarks>, 'audit'>) {
  if (audit.live && !audit.offSite && !audit.corrected && audit.qualityFlags.length === 0)
    return null;
  return (
    <View testID="audit-marks" style={styles.row}>
      <AuditMarks audit={audit} withQuality />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
