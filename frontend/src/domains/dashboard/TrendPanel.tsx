import { countOf, formatPct, poolPoints, type Dashboard } from '@shelf-audit/core';
import { format, parseISO } from 'date-fns';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, EmptyNote, Panel, Rule } from '@/components/ui';
import { space } from '@/theme';
import { describeDays, MAX_LINES, trendLines } from './figures';
import { LineKey, TrendChart } from './TrendChart';

const ROWS_SHOWN = 7;

export function TrendPanel({ dashboard }: { dashboard: Dashboard }) {
  const [expanded, setExpanded] = useState(false);
  const { groupBy, points } = dashboard;
  if (points.length === 0)
    return (
      <EmptyNote
        icon="trending-up-outline"
        title="No audits to chart yet"
        hint={`Nothing was scored from ${describeDays(dashboard)}. The trend starts with the next shelf photo.`}
      />
    );

  const total = poolPoints(points);
  const drawn = trendLines(dashboard).map((line) => line.label);
  const rows =
    groupBy === 'date'
      ? points
          .map((point) => ({ ...point, label: format(parseISO(point.label), 'EEE d MMM') }))
          .reverse()
      : points;
  return (
    <Panel>
      <View accessible testID="average-compliance">
        <AppText variant="hero">{formatPct(total.compliancePct)}</AppText>
        <AppText variant="small" ink="secondary">
          Average of {countOf(total.audits, 'audit')}, {describeDays(dashboard)}
        </AppText>
      </View>
      <TrendChart dashboard={dashboard} />
      {groupBy !== 'date' && points.length > MAX_LINES && (
        <AppText variant="caption" ink="secondary">
          The {MAX_LINES} with the most audits are drawn.
        </AppText>
      )}
      {(expanded ? rows : rows.slice(0, ROWS_SHOWN)).map(({ label, audits, compliancePct }) => (
        <Fragment key={label}>
          <Rule />
          <View accessible testID="trend-row" style={styles.row}>
            {groupBy !== 'date' && <LineKey index={drawn.indexOf(label)} />}
            <View style={styles.label}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="small" ink="secondary">
                {countOf(audits, 'audit')}
              </AppText>
            </View>
            <AppText variant="figure" style={styles.figure}>
              {formatPct(compliancePct)}
            </AppText>
          </View>
        </Fragment>
      ))}
      {!expanded && rows.length > ROWS_SHOWN && (
        <ActionButton
          variant="ghost"
          label={`Show all ${rows.length}`}
          onPress={() => setExpanded(true)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  label: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  figure: { minWidth: 64, textAlign: 'right' },
});
