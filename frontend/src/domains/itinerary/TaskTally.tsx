import type { Visit } from '@shelf-audit/core';
import { StyleSheet, View } from 'react-native';
import { AppText, Meter, Pill } from '@/components/ui';
import { space } from '@/theme';
import { countDone, taskProgress, VISIT_STATUS_PILLS } from './progress';

export function TaskTally({ visit: { tasks, status } }: { visit: Visit }) {
  return (
    <View style={styles.tally}>
      <View style={styles.line}>
        <AppText variant="label">{taskProgress(tasks)}</AppText>
        <Pill {...VISIT_STATUS_PILLS[status]} />
      </View>
      <Meter label="Tasks done" value={countDone(tasks)} max={tasks.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
