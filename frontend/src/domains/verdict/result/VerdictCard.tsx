import { countOf, formatPct } from '@shelf-audit/core';
import { View } from 'react-native';
import { AppText, Glyph, Panel, Tappable, VERDICT_PILLS } from '@/components/ui';
import { inkOf, makeStyles, size, space, tintOf, useLook } from '@/theme';
import { StatePill } from '../StatePill';
import type { Traceable } from '../useEvidence';
import { headline } from '../wording';
import { fixSubject } from './FixList';

interface Props extends Traceable {
  /** How many open questions could change the verdict. */
  doubts: number;
}

export function VerdictCard({ audit, evidence, doubts }: Props) {
  const styles = useStyles();
  const { colors } = useLook();
  const { label, tone } = VERDICT_PILLS[audit.verdict];
  const passed = audit.verdict === 'pass';
  // Of the wrong bay, or half of one, the first thing to fix is the photo, as its notice says.
  const misframed = audit.insights.notices.some(({ kind }) => kind !== 'unreadable');
  const firstFix = passed || misframed ? undefined : audit.insights.fixes[0];
  const figures = [
    {
      of: 'compliance',
      name: 'Compliance',
      value: formatPct(audit.compliancePct, audit.passThreshold),
      fails: audit.compliancePct < audit.passThreshold,
    },
    { of: 'share', name: 'Share of shelf', value: formatPct(audit.sosPct), fails: false },
    {
      of: 'availability',
      name: 'Availability',
      value: formatPct(audit.osaPct),
      fails: audit.osaPct < 100,
    },
  ] as const;

  return (
    <Panel style={styles.card}>
      <View style={[styles.banner, { backgroundColor: tintOf(tone, colors) }]}>
        <View style={styles.top}>
          <View style={styles.verdict}>
            <Glyph
              name={passed ? 'checkmark-circle' : 'close-circle'}
              size={36}
              ink={inkOf(tone)}
            />
            <AppText variant="hero" ink={inkOf(tone)} role="heading" testID="verdict">
              {label}
            </AppText>
          </View>
          <StatePill state={audit.status} />
        </View>
        <AppText variant="strong">{headline(audit)}</AppText>
        {doubts > 0 && (
          <AppText variant="small">
            Answer {countOf(doubts, 'question')} under the photo: this could change.
          </AppText>
        )}
        {firstFix && (
          <Tappable
            accessibilityHint="Shows it on the photo"
            onPress={() => evidence.toggle(fixSubject(firstFix))}
            style={styles.firstFix}
          >
            <AppText variant="small" style={styles.fill}>
              <AppText variant="label" ink="bad">
                Fix first:{' '}
              </AppText>
              {firstFix.text}
            </AppText>
            <Glyph name="locate" />
          </Tappable>
        )}
      </View>
      <View style={styles.figures}>
        {figures.map(({ of, name, value, fails }, index) => (
          <Tappable
            key={of}
            testID={`figure-${of}`}
            aria-label={`${name} ${value}`}
            accessibilityHint="Shows it on the photo"
            onPress={() => evidence.toggle({ of })}
            style={[
              styles.figure,
              index > 0 && styles.divided,
              evidence.isShowing({ of }) && styles.showing,
            ]}
          >
            <AppText
              variant="headline"
              ink={fails ? 'bad' : 'text'}
              maxFontSizeMultiplier={1.2}
              style={styles.value}
            >
              {value}
            </AppText>
            <AppText variant="caption" ink="secondary" centered>
              {name}
            </AppText>
          </Tappable>
        ))}
      </View>
      <AppText variant="caption" ink="secondary" centered style={styles.placement}>
        Placement: {formatPct(audit.insights.placementPct)} on the planned tier
      </AppText>
    </Panel>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  banner: { paddingHorizontal: space.md, paddingVertical: space.ms },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: -space.xs },
  firstFix: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: -space.xs,
  },
  fill: { flex: 1 },
  figures: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center', paddingVertical: space.ms },
  value: { fontSize: 20, lineHeight: 28 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  placement: { padding: space.xs, borderTopWidth: 1, borderTopColor: colors.border },
  showing: { backgroundColor: colors.accentTint },
}));
