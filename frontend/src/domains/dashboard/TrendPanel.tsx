import { countOf, formatPct, type Dashboard } from '@shelf-audit/core';
import { format, parseISO } from 'date-fns';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, EmptyNote, Panel, Rule } from '@/components/ui';
import { space } from '@/theme';
import { describeDays, overall } from './figures';
import { TrendChart } from './TrendChart';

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

  const total = overall(points);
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
      {(expanded ? rows : rows.slice(0, ROWS_SHOWN)).map(({ label, audits, compliancePct }) => (
        <Fragment key={label}>
          <Rule />
          <View accessible testID="trend-row" style={styles.row}>
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="small" ink="secondary">
              {countOf(audits, 'audit')}
            </AppText>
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
  label: { flex: 1 },
  figure: { minWidth: 64, textAlign: 'right' },
});
