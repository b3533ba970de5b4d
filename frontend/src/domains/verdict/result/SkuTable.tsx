import { indexSkus, skuName, type Line } from '@shelf-audit/core';
import { StyleSheet, View } from 'react-native';
import { AppText, Pill, Rule } from '@/components/ui';
import { space, type Tone } from '@/theme';
import { PackShot } from '../PackShot';
import type { Traceable } from '../useEvidence';
import { LINE_LABELS } from '../wording';
import { Rows, Section, Some, TraceRow } from './Section';

const TONES: Record<Line['status'], Tone> = {
  missing: 'bad',
  short: 'warn',
  ok: 'good',
  extra: 'neutral',
};

const ROWS_SHOWN = 20;
const EXTRAS_SHOWN = 2;

/** Two columns of counts, or their headings. */
export function Counts({ planned, found }: { planned: number | string; found: number | string }) {
  const heading = typeof planned === 'string';
  const text = {
    variant: heading ? 'caption' : 'figure',
    centered: true,
    maxFontSizeMultiplier: 1.15,
  } as const;
  return (
    <View style={styles.counts}>
      <AppText {...text} ink="secondary" style={styles.planned}>
        {planned || '–'}
      </AppText>
      <AppText {...text} ink={heading ? 'secondary' : 'text'} style={styles.found}>
        {found}
      </AppText>
    </View>
  );
}

export function SkuTable({ audit, evidence }: Traceable) {
  const skus = indexSkus(audit.skus);
  const planned = audit.lines.filter((line) => line.expected > 0).length;
  return (
    <Section title="Facings by SKU" aside={`Pass mark ${audit.passThreshold}%`}>
      <Rows>
        <View aria-hidden style={styles.head}>
          <AppText variant="caption" ink="secondary">
            SKU and status
          </AppText>
          <Counts planned="Expected" found="Found" />
        </View>
        <Rule />
        <Some of={audit.lines} first={Math.min(planned + EXTRAS_SHOWN, ROWS_SHOWN)}>
          {({ skuId, expected, found, status }) => (
            <TraceRow
              key={skuId}
              evidence={evidence}
              subject={{ of: 'sku', skuId }}
              label={`${skuName(skus, skuId)}: expected ${expected}, found ${found}, ${LINE_LABELS[status]}`}
              testID={`sku-line-${skus.get(skuId)?.code}`}
            >
              <PackShot sku={skus.get(skuId)} />
              <View style={styles.words}>
                <AppText variant="label" style={styles.name}>
                  {skuName(skus, skuId)}
                </AppText>
                <Pill label={LINE_LABELS[status]} tone={TONES[status]} />
              </View>
              <Counts planned={expected} found={found} />
            </TraceRow>
          )}
        </Some>
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
  name: { alignSelf: 'stretch' },
  counts: { flexDirection: 'row', marginHorizontal: -space.sm },
  planned: { width: 62 },
  found: { width: 44 },
});
