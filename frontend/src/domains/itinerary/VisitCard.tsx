import type { Visit } from '@shelf-audit/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import { AppText, Glyph, GlyphDisc, ListRow, Panel } from '@/components/ui';
import { makeStyles, radius } from '@/theme';
import { taskProgress, VISIT_STATUS_PILLS } from './progress';
import { TaskTally } from './TaskTally';

export function VisitCard({ visit, stop }: { visit: Visit; stop: number }) {
  const styles = useStyles();
  const { store, tasks } = visit;
  const status = VISIT_STATUS_PILLS[visit.status];
  const disc =
    visit.status === 'completed' ? (
      <GlyphDisc name="checkmark" tone="good" />
    ) : (
      <View style={styles.stop}>
        <AppText variant="figure" ink="accent" maxFontSizeMultiplier={1.3}>
          {stop}
        </AppText>
      </View>
    );

  return (
    <Panel
      testID="visit"
      aria-label={`Stop ${stop}: ${store.name}, ${store.chain}, ${status.label}, ${taskProgress(tasks)}`}
      onPress={() => router.push(`/visit/${visit.id}`)}
    >
      <ListRow
        leading={disc}
        title={store.name}
        detail={store.chain}
        trailing={<Glyph name="chevron-forward" />}
      />
      <TaskTally visit={visit} />
    </Panel>
  );
}

const useStyles = makeStyles((colors) => ({
  stop: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
}));
