import { QUALITY_FLAG_LABELS } from '@shelf-audit/core';
import { StyleSheet, View } from 'react-native';
import { AppText, Panel, Rule } from '@/components/ui';
import { formatMoment } from '@/services/dates';
import { space } from '@/theme';
import { listPictures } from '../pictures/picture';
import { PictureRow } from '../pictures/PictureRow';
import type { ScoredAudit } from '../spotlight';
import { formatDistance } from '../wording';
import { Section } from './Section';

function listFacts(audit: ScoredAudit): Record<string, string | null> {
  const { distanceM, accuracyM, photo } = audit;
  return {
    Store: `${audit.store.name} · ${audit.store.chain}`,
    Planogram: audit.planogramName,
    Distributor: `${audit.distributor.name} · ${audit.territory.name}`,
    'Taken by': audit.rep.name,
    Time: formatMoment(audit.capturedAt),
    Distance:
      distanceM === null ? 'No position recorded' : `${formatDistance(distanceM)} from the store`,
    'GPS accuracy': accuracyM === null ? null : `±${formatDistance(accuracyM)}`,
    Source: audit.live ? `Camera at ${audit.zoom}x` : 'A picture chosen from files or samples',
    Size: `${photo.width} × ${photo.height}`,
    Quality:
      audit.qualityFlags.map((flag) => QUALITY_FLAG_LABELS[flag]).join(', ') || 'No warnings',
    Model: audit.modelVersion,
  };
}

export function CaptureFacts({ audit }: { audit: ScoredAudit }) {
  const facts = Object.entries(listFacts(audit)).filter(([, value]) => value !== null);
  return (
    <Section title="About the photo">
      <Panel style={styles.card}>
        {facts.map(([name, value]) => (
          <View key={name} accessible style={styles.fact}>
            <AppText variant="small" ink="secondary">
              {name}
            </AppText>
            <AppText variant="small" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
        <Rule />
        <View>
          {listPictures(audit).map((picture) => (
            <PictureRow key={picture.title} picture={picture} />
          ))}
        </View>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.sm },
  fact: { flexDirection: 'row', gap: space.md },
  value: { flex: 1, textAlign: 'right' },
});
