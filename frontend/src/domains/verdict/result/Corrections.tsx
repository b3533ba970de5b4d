import { indexSkus, skuName, type Audit } from '@shelf-audit/core';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, askToConfirm, notify, Rule } from '@/components/ui';
import { api } from '@/services/api';
import { formatMoment } from '@/services/dates';
import { space } from '@/theme';
import type { ScoredAudit } from '../spotlight';
import { useAuditChange } from '../useAudit';
import type { Traceable } from '../useEvidence';
import { Crop } from '../viewer/Crop';
import { describeCorrection } from '../wording';
import { Comparison } from './Comparison';
import { Rows, Section, Some, TraceRow } from './Section';

/** The machine's result beside the corrected one, and who changed what. */
export function Corrections({ audit, evidence }: Traceable) {
  const skus = indexSkus(audit.skus);
  if (!audit.machine) return null;
  return (
    <Section title="Changed by hand">
      <Rows>
        <Comparison audit={audit} before={audit.machine} headings={['Machine', 'Now']} />
        <TraceRow evidence={evidence} subject={{ of: 'machine' }}>
          <AppText variant="label" ink="accent">
            Show the machine&apos;s boxes
          </AppText>
        </TraceRow>
        <Rule />
        <Some of={audit.corrections} first={5}>
          {(correction, index) => (
            <TraceRow
              key={index}
              evidence={evidence}
              subject={{ of: 'box', boxId: correction.boxId }}
              testID="correction"
            >
              <View style={styles.words}>
                <AppText variant="small">{describeCorrection(correction, skus)}</AppText>
                <AppText variant="caption" ink="secondary">
                  {correction.by.name} · {formatMoment(correction.at)}
                </AppText>
              </View>
            </TraceRow>
          )}
        </Some>
      </Rows>
    </Section>
  );
}

type Reference = Audit['learnedReferences'][number];

function LearnedPicture({ audit, reference }: { audit: ScoredAudit; reference: Reference }) {
  const name = skuName(indexSkus(audit.skus), reference.skuId);
  const box = audit.boxes.find(({ id }) => id === reference.boxId);
  const withdrawal = useAuditChange(audit.id, async () => {
    await api.withdrawReference({ params: { id: reference.id } });
    return api.getAudit({ params: { id: audit.id } });
  });

  async function withdraw() {
    const confirmed = await askToConfirm({
      title: 'Withdraw this picture?',
      message: `It will no longer help to recognise ${name}. This audit stays as it is.`,
      confirmLabel: 'Withdraw',
      danger: true,
    });
    if (!confirmed) return;
    await withdrawal.mutateAsync().then(
      () => notify.success('Picture withdrawn'),
      (error) => notify.failure("The picture wasn't withdrawn", error),
    );
  }

  return (
    <View style={styles.reference}>
      {box && <Crop photo={audit.photo} rect={box} width={48} />}
      <AppText variant="label" style={styles.words}>
        {name}
      </AppText>
      {audit.can.withdrawReference && (
        <ActionButton
          label="Withdraw"
          aria-label={`Withdraw the picture of ${name}`}
          variant="ghost"
          busy={withdrawal.isPending}
          onPress={withdraw}
        />
      )}
    </View>
  );
}

export function LearnedPictures({ audit }: { audit: ScoredAudit }) {
  if (audit.learnedReferences.length === 0) return null;
  return (
    <Section title="Learned from this audit" aside="Used to read later photos">
      <Rows>
        <Some of={audit.learnedReferences} first={5}>
          {(reference) => <LearnedPicture key={reference.id} audit={audit} reference={reference} />}
        </Some>
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  reference: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
});
