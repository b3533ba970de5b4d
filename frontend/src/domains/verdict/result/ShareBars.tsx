import { countOf, formatPct, type Slice } from '@shelf-audit/core';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Choice, ChoiceRow } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';
import { slicesOf, type Grouping } from '../spotlight';
import type { Traceable } from '../useEvidence';
import { Rows, Section, Some, TraceRow } from './Section';

const BREAKDOWNS = { kind: 'Overall', brand: 'By brand', tier: 'By tier' } as const;
type Breakdown = keyof typeof BREAKDOWNS;

function Bar({ name, pct, kind }: { name: string; pct: number; kind: Slice['kind'] }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <AppText variant="caption" ink="secondary" maxFontSizeMultiplier={1.2} style={styles.barName}>
        {name}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.filled, styles[kind], { width: `${pct}%` }]} />
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.barValue}>
        {formatPct(pct)}
      </AppText>
    </View>
  );
}

function Slices({ audit, evidence, grouping }: Traceable & { grouping: Grouping }) {
  const styles = useStyles();
  return (
    <Some of={slicesOf(audit.insights, grouping)} first={8}>
      {({ kind, label, facings, facingsPct, widthPct }) => (
        <TraceRow
          key={`${kind} ${label}`}
          evidence={evidence}
          subject={{ of: 'slice', grouping, kind, label }}
          label={`${label}: ${formatPct(facingsPct)} of facings, ${formatPct(widthPct)} of width`}
        >
          <View style={styles.slice}>
            <View style={styles.sliceHead}>
              <AppText variant="label" style={styles.sliceName}>
                {label}
              </AppText>
              <AppText variant="caption" ink="secondary">
                {grouping === 'brand' && kind === 'own' && 'Own · '}
                {countOf(facings, 'facing')}
              </AppText>
            </View>
            <Bar name="Facings" pct={facingsPct} kind={kind} />
            <Bar name="Width" pct={widthPct} kind={kind} />
          </View>
        </TraceRow>
      )}
    </Some>
  );
}

export function ShareBars(traceable: Traceable) {
  const styles = useStyles();
  const { share } = traceable.audit.insights;
  const [breakdown, setBreakdown] = useState<Breakdown>('kind');
  if (share.byKind.length === 0) return null;
  return (
    <Section title="Who has the shelf">
      <Rows>
        <View style={styles.inset}>
          <ChoiceRow label="Share breakdown" scroll>
            {(Object.keys(BREAKDOWNS) as Breakdown[]).map((key) => (
              <Choice
                key={key}
                label={BREAKDOWNS[key]}
                selected={key === breakdown}
                onPress={() => setBreakdown(key)}
              />
            ))}
          </ChoiceRow>
        </View>
        {breakdown === 'tier' ? (
          share.byTier.map(({ tier }) => (
            <View key={tier}>
              <AppText variant="strong" role="heading" style={[styles.inset, styles.tier]}>
                Tier {tier}
              </AppText>
              <Slices {...traceable} grouping={{ tier }} />
            </View>
          ))
        ) : (
          <Slices {...traceable} grouping={breakdown} />
        )}
      </Rows>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  inset: { paddingHorizontal: space.md },
  tier: { paddingTop: space.ms },
  slice: { flex: 1, gap: 2 },
  sliceHead: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  sliceName: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  barName: { width: 54 },
  barValue: { width: 50, textAlign: 'right', fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 8, borderRadius: radius.round, backgroundColor: colors.inset },
  filled: { height: '100%', minWidth: 2, borderRadius: radius.round },
  // The colours of their boxes on the photo.
  own: { backgroundColor: colors.good },
  rival: { backgroundColor: colors.accent },
  unknown: { backgroundColor: colors.warn },
}));
