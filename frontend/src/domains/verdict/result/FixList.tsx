import { indexSkus, type Fix } from '@shelf-audit/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { PackShot } from '../PackShot';
import type { Subject } from '../spotlight';
import type { Traceable } from '../useEvidence';
import { Rows, Section, Some, TraceRow } from './Section';

export const fixSubject = ({ skuId, tier }: Fix): Subject => ({ of: 'fix', skuId, tier });

export function FixList({ audit, evidence }: Traceable) {
  const { fixes } = audit.insights;
  const skus = indexSkus(audit.skus);
  if (fixes.length === 0) return null;
  return (
    <Section
      title={audit.verdict === 'fail' ? 'What to fix' : 'Could be better'}
      aside="Tap to see where"
    >
      <Rows>
        <Some of={fixes} first={4}>
          {(fix, index) => (
            <TraceRow key={index} evidence={evidence} subject={fixSubject(fix)} testID="fix">
              <PackShot sku={skus.get(fix.skuId)} width={48} />
              <View style={styles.words}>
                <AppText variant="label">{fix.text}</AppText>
                <AppText variant="caption" ink="secondary">
                  {fix.detail}
                </AppText>
              </View>
              {fix.gainPct > 0 && (
                <View style={styles.gain}>
                  <AppText variant="label" ink="good">
                    +{fix.gainPct.toFixed(1)}
                  </AppText>
                  <AppText variant="caption" ink="secondary">
                    points
                  </AppText>
                </View>
              )}
            </TraceRow>
          )}
        </Some>
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 }, gain: { alignItems: 'flex-end' } });
