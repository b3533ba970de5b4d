import { formatPct, type Dashboard } from '@shelf-audit/core';
import { range, uniq } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '@/components/ui';
import { space, typeScale, useLook } from '@/theme';
import { axisFloor, shortDay, timeAxis, trendLines } from './figures';

const HEIGHT = 150;
const AXIS_WIDTH = 40;
const SECTIONS = 4;
const INSET = 6;
const KEY_WIDTH = 24;

/** Dashes differ too, so that the lines read without colour. */
const STROKES = [
  { ink: 'accent', dashes: undefined },
  { ink: 'good', dashes: [8, 4] },
  { ink: 'warn', dashes: [2, 3] },
  { ink: 'text', dashes: [8, 3, 2, 3] },
  { ink: 'bad', dashes: [4, 4] },
] as const;

/** A sample of the chart's line at that index, or its room when there is none. */
export function LineKey({ index }: { index: number }) {
  const { colors } = useLook();
  const stroke = STROKES[index];
  return (
    <Svg width={KEY_WIDTH} height={4}>
      {stroke && (
        <Line
          x2={KEY_WIDTH}
          y1={2}
          y2={2}
          stroke={colors[stroke.ink]}
          strokeWidth={2}
          strokeDasharray={stroke.dashes}
        />
      )}
    </Svg>
  );
}

function Plot({ dashboard, width }: { dashboard: Dashboard; width: number }) {
  const { colors } = useLook();
  const daily = dashboard.groupBy === 'date';
  const lines = trendLines(dashboard);
  const allPoints = lines.flatMap((line) => line.points);
  const floor = axisFloor(allPoints);
  const days = timeAxis(allPoints, daily ? 1 : 7);
  const ends = uniq([days[0], days[days.length - 1]]);

  const dataSet = lines.map(({ points }, index) => {
    const values = new Map(points.map((point) => [point.label, point.compliancePct - floor]));
    const { ink, dashes } = STROKES[index];
    return {
      data: days.map((day) => ({ value: values.get(day) })),
      // The library would otherwise make up values before a line's first point and after its last.
      startIndex: days.indexOf(points[0].label),
      endIndex: days.indexOf(points[points.length - 1].label),
      color: colors[ink],
      dataPointsColor: colors[ink],
      strokeDashArray: dashes && [...dashes],
    };
  });
  return (
    <>
      <LineChart
        dataSet={dataSet}
        width={width}
        height={HEIGHT}
        maxValue={100 - floor}
        noOfSections={SECTIONS}
        yAxisLabelTexts={range(SECTIONS + 1).map(
          (step) => `${floor + (step * (100 - floor)) / SECTIONS}%`,
        )}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisTextStyle={{ ...typeScale.caption, color: colors.secondary }}
        yAxisThickness={0}
        xAxisColor={colors.outline}
        xAxisLabelsHeight={0}
        rulesColor={colors.border}
        rulesType="solid"
        initialSpacing={days.length > 1 ? INSET : width / 2}
        spacing={(width - 2 * INSET) / Math.max(1, days.length - 1)}
        endSpacing={0}
        disableScroll
        thickness={2}
        dataPointsRadius={2.5}
        onlyPositive
      />
      <View style={[styles.ends, ends.length === 1 && styles.centred]}>
        {ends.map((day) => (
          <AppText key={day} variant="caption" ink="secondary">
            {daily ? shortDay(day) : `Week of ${shortDay(day)}`}
          </AppText>
        ))}
      </View>
    </>
  );
}

function describe({ groupBy, points }: Dashboard): string {
  const figures = points.map((point) => point.compliancePct);
  return `Chart of compliance by ${groupBy}, from ${formatPct(Math.min(...figures))} to ${formatPct(Math.max(...figures))}`;
}

export function TrendChart({ dashboard }: { dashboard: Dashboard }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={describe(dashboard)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > AXIS_WIDTH && <Plot dashboard={dashboard} width={width - AXIS_WIDTH} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: HEIGHT + space.xl, overflow: 'hidden' },
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
  centred: { justifyContent: 'center' },
});
