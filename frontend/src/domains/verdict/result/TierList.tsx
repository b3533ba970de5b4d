import { countOf, formatPct, indexSkus, skuName, type TierComparison } from '@shelf-audit/core';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Glyph, Meter, Rule, Tappable } from '@/components/ui';
import { size, space } from '@/theme';
import type { Traceable } from '../useEvidence';
import { Rows, Section, Some, TraceRow } from './Section';
import { Counts } from './SkuTable';

function Tier({ audit, evidence, comparison }: Traceable & { comparison: TierComparison }) {
  const { tier, inPhoto, entries, emptyFacings } = comparison;
  const skus = indexSkus(audit.skus);
  const planned = sumBy(entries, (entry) => entry.planned);
  const placed = sumBy(entries, (entry) => Math.min(entry.found, entry.planned));
  const [open, setOpen] = useState(false);
  const name = tier < 1 ? 'Above the bay' : `Tier ${tier}`;
  const tally = planned > 0 ? `${placed} of ${planned} in place` : 'Nothing planned';
  const summary = inPhoto ? tally : 'Not in the photo';

  return (
    <>
      <Tappable
        aria-label={`${name}: ${summary}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.tier}
      >
        <View style={styles.line}>
          <AppText variant="label" style={styles.fill}>
            {name}
          </AppText>
          <AppText variant="small" ink={placed < planned ? 'warn' : 'secondary'}>
            {summary}
          </AppText>
          <Glyph name={open ? 'chevron-up' : 'chevron-down'} size={16} />
        </View>
        {planned > 0 && (
          <Meter
            value={placed}
            max={planned}
            label={name}
            tone={placed < planned ? 'warn' : 'good'}
          />
        )}
      </Tappable>
      {open && (
        <>
          <View aria-hidden style={styles.head}>
            <Counts planned="Planned" found="Found" />
          </View>
          <Some of={entries} first={20}>
            {({ skuId, planned: wanted, found }) => (
              <TraceRow
                key={skuId ?? 'unknown'}
                evidence={evidence}
                subject={{ of: 'placed', skuId, tier }}
                label={`${skuName(skus, skuId)} on tier ${tier}: planned ${wanted}, found ${found}`}
              >
                <AppText variant="small" ink={found < wanted ? 'warn' : 'text'} style={styles.fill}>
                  {skuName(skus, skuId)}
                </AppText>
                <Counts planned={wanted} found={found} />
              </TraceRow>
            )}
          </Some>
          {emptyFacings > 0 && (
            <TraceRow evidence={evidence} subject={{ of: 'gaps', tier }}>
              <AppText variant="small" ink="secondary">
                Empty: room for about {countOf(emptyFacings, 'facing')}
              </AppText>
            </TraceRow>
          )}
          <Rule />
        </>
      )}
    </>
  );
}

export function TierList(traceable: Traceable) {
  const { tiers, placementPct } = traceable.audit.insights;
  return (
    <Section title="Tier by tier" aside={`${formatPct(placementPct)} on the planned tier`}>
      <Rows>
        {tiers.map((comparison) => (
          <Tier key={comparison.tier} comparison={comparison} {...traceable} />
        ))}
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({
  tier: {
    minHeight: size.touch,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  head: { alignItems: 'flex-end', paddingHorizontal: space.md },
});
