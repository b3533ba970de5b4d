import { countOf, percent, type Dashboard } from '@shelf-audit/core';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { AppText, FigureStrip, Panel } from '@/components/ui';
import { space, useLook } from '@/theme';
import { describeDays } from './figures';

const RING_RADIUS = 38;

export function WeekPanel({ week }: { week: Dashboard['week'] }) {
  const { colors } = useLook();
  const { total, completed, missed } = week;
  const toGo = total - completed - missed;
  if (total === 0)
    return (
      <Panel>
        <AppText ink="secondary">No visits are planned for this week.</AppText>
      </Panel>
    );

  const slices = [
    { value: completed, color: colors.good },
    { value: missed, color: colors.bad },
    { value: toGo, color: colors.border },
  ];
  return (
    <Panel testID="week-completion">
      <View style={styles.head}>
        <View aria-hidden>
          <PieChart
            donut
            data={slices.filter(({ value }) => value > 0)}
            radius={RING_RADIUS}
            innerRadius={RING_RADIUS - 9}
            innerCircleColor={colors.card}
            centerLabelComponent={() => (
              <AppText variant="figure" maxFontSizeMultiplier={1.2}>
                {Math.floor(percent(completed, total))}%
              </AppText>
            )}
          />
        </View>
        <View style={styles.words}>
          <AppText variant="title">
            {completed} of {countOf(total, 'visit')} completed
          </AppText>
          <AppText variant="small" ink="secondary">
            {describeDays(week)}
          </AppText>
        </View>
      </View>
      <FigureStrip
        figures={[
          { label: 'Completed', value: `${completed}`, ink: 'good' },
          { label: 'Missed', value: `${missed}`, ink: missed > 0 ? 'bad' : undefined },
          { label: 'To go', value: `${toGo}` },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
