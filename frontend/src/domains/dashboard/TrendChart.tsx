import { formatPct, type Dashboard } from '@shelf-audit/core';
import { range, uniq } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { AppText } from '@/components/ui';
import { space, typeScale, useLook } from '@/theme';
import { axisFloor, dailyValues, shortDay, type Point } from './figures';

const HEIGHT = 150;
const AXIS_WIDTH = 40;
const SECTIONS = 4;
const INSET = 6;
/** With more bars than fit at this width, the chart scrolls. */
const MIN_BAR_SLOT = 66;

interface PlotProps {
  points: Point[];
  width: number;
}

function useAxes(floor: number, width: number) {
  const { colors } = useLook();
  const text = { ...typeScale.caption, color: colors.secondary };
  return {
    width,
    height: HEIGHT,
    maxValue: 100 - floor,
    noOfSections: SECTIONS,
    yAxisLabelTexts: range(SECTIONS + 1).map(
      (step) => `${floor + (step * (100 - floor)) / SECTIONS}%`,
    ),
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisTextStyle: text,
    xAxisLabelTextStyle: { ...text, fontSize: 11 },
    yAxisThickness: 0,
    xAxisColor: colors.outline,
    rulesColor: colors.border,
    rulesType: 'solid',
    endSpacing: 0,
  };
}

function DailyLine({ points, width }: PlotProps) {
  const { colors } = useLook();
  const floor = axisFloor(points);
  const values = dailyValues(points);
  const ends = uniq([points[0].label, points[points.length - 1].label]);
  return (
    <>
      <LineChart
        {...useAxes(floor, width)}
        data={values.map((value) => ({ value: value === undefined ? undefined : value - floor }))}
        initialSpacing={values.length > 1 ? INSET : width / 2}
        spacing={(width - 2 * INSET) / Math.max(1, values.length - 1)}
        disableScroll
        xAxisLabelsHeight={0}
        color={colors.accent}
        thickness={2}
        dataPointsColor={colors.accent}
        dataPointsRadius={2.5}
        areaChart
        startFillColor={colors.accent}
        endFillColor={colors.accent}
        startOpacity={0.22}
        endOpacity={0.02}
      />
      <View style={[styles.ends, ends.length === 1 && styles.centred]}>
        {ends.map((day) => (
          <AppText key={day} variant="caption" ink="secondary">
            {shortDay(day)}
          </AppText>
        ))}
      </View>
    </>
  );
}

function Bars({ points, width }: PlotProps) {
  const { colors } = useLook();
  const slot = Math.max(MIN_BAR_SLOT, width / points.length);
  const barWidth = Math.min(48, slot / 2);
  return (
    <BarChart
      {...useAxes(0, width)}
      data={points.map(({ label, compliancePct }) => ({ label, value: compliancePct }))}
      barWidth={barWidth}
      spacing={slot - barWidth}
      // The library applies this twice.
      initialSpacing={(slot - barWidth) / 4}
      frontColor={colors.accent}
      barBorderTopLeftRadius={space.xs}
      barBorderTopRightRadius={space.xs}
      disablePress
    />
  );
}

function describe({ groupBy, points }: Dashboard): string {
  const figures = points.map((point) => point.compliancePct);
  return `Chart of compliance by ${groupBy}, from ${formatPct(Math.min(...figures))} to ${formatPct(Math.max(...figures))}`;
}

/** A line over the days, or a bar for each chain or territory. The figures are listed under it. */
export function TrendChart({ dashboard }: { dashboard: Dashboard }) {
  const [width, setWidth] = useState(0);
  const Plot = dashboard.groupBy === 'date' ? DailyLine : Bars;
  return (
    <View
      accessible
      role="img"
      aria-label={describe(dashboard)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > AXIS_WIDTH && (
        <Plot key={dashboard.groupBy} points={dashboard.points} width={width - AXIS_WIDTH} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: HEIGHT + space.xl, overflow: 'hidden' },
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
  centred: { justifyContent: 'center' },
});
