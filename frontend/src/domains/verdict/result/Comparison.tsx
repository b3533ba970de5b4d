import { formatPct, indexSkus, skuName, type Score } from '@shelf-audit/core';
import { StyleSheet, View } from 'react-native';
import { AppText, Rule, VERDICT_PILLS } from '@/components/ui';
import { space, type Ink } from '@/theme';
import type { ScoredAudit } from '../spotlight';
import { Some } from './Section';

interface Change {
  name: string;
  before: string;
  after: string;
  gain: number;
}

function ChangeRow({ name, before, after, gain }: Change) {
  const ink: Ink = gain === 0 ? 'text' : gain > 0 ? 'good' : 'bad';
  return (
    <View accessible aria-label={`${name}: was ${before}, now ${after}`} style={styles.row}>
      <AppText variant="small" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="small" ink="secondary" style={styles.value}>
        {before}
      </AppText>
      <AppText variant="label" ink={ink} style={styles.value}>
        {after}
      </AppText>
    </View>
  );
}

/** The SKUs whose count differs, in the order of the audit's lines. */
function changedCounts(audit: ScoredAudit, before: Score): Change[] {
  const skus = indexSkus(audit.skus);
  const earlier = new Map(before.lines.map((line) => [line.skuId, line.found]));
  return audit.lines
    .filter((line) => line.expected > 0)
    .map(({ skuId, found, expected }) => ({ skuId, found, expected, was: earlier.get(skuId) ?? 0 }))
    .filter(({ found, was }) => found !== was)
    .map(({ skuId, found, expected, was }) => ({
      name: skuName(skus, skuId),
      before: `${was} of ${expected}`,
      after: `${found} of ${expected}`,
      gain: Math.min(found, expected) - Math.min(was, expected),
    }));
}

interface Props {
  audit: ScoredAudit;
  before: Score;
  headings: [string, string];
}

/** An earlier score beside the audit's own. */
export function Comparison({ audit, before, headings }: Props) {
  const figure = (name: string, key: 'compliancePct' | 'sosPct' | 'osaPct', bar?: number) => ({
    name,
    before: formatPct(before[key], bar),
    after: formatPct(audit[key], bar),
    gain: audit[key] - before[key],
  });
  const figures: Change[] = [
    {
      name: 'Verdict',
      before: VERDICT_PILLS[before.verdict].label,
      after: VERDICT_PILLS[audit.verdict].label,
      gain: Number(audit.verdict === 'pass') - Number(before.verdict === 'pass'),
    },
    figure('Compliance', 'compliancePct', audit.passThreshold),
    figure('Share of shelf', 'sosPct'),
    figure('Availability', 'osaPct'),
  ];
  const counts = changedCounts(audit, before);

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        {headings.map((heading) => (
          <AppText key={heading} variant="caption" ink="secondary" style={styles.value}>
            {heading}
          </AppText>
        ))}
      </View>
      {figures.map((change) => (
        <ChangeRow key={change.name} {...change} />
      ))}
      {counts.length > 0 && <Rule />}
      <Some of={counts} first={4}>
        {(change, index) => <ChangeRow key={index} {...change} />}
      </Some>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.xs },
  name: { flex: 1 },
  value: { minWidth: 64, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
