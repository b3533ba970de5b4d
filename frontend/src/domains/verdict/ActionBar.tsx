import type { Audit } from '@shelf-audit/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  askToConfirm,
  Glyph,
  notify,
  Tappable,
  type GlyphName,
} from '@/components/ui';
import { queueSubmission, retryItem, useQueuedSubmission } from '@/domains/outbox';
import { api } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { size, space } from '@/theme';
import { openAssistant } from '../itinerary/links';
import { ReviewActions } from '../review/ReviewActions';
import { retake } from './navigation';
import type { Offer } from './offer';
import { useAuditChange } from './useAudit';

/** What is known of an audit both on the phone and on the server. */
export interface Heading {
  id: string;
  visitId: string;
  planogramId: string | null;
  title: string;
  subtitle: string;
}

function Tool({ icon, label, onPress }: { icon: GlyphName; label: string; onPress: () => void }) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.tool}>
      <Glyph name={icon} size={22} ink="accent" />
      <AppText variant="caption" ink="accent" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Tappable>
  );
}

const MAIN = { large: true, style: { flex: 1 } } as const;

function Submit({ heading, scored, minor }: { heading: Heading; scored: boolean; minor: boolean }) {
  const { id, visitId, title, subtitle } = heading;
  const stuck = useQueuedSubmission(id);
  const submission = useMutation({
    mutationFn: () =>
      stuck ? retryItem(stuck.id) : queueSubmission({ auditId: id, visitId, title, subtitle }),
    onError: (error) => notify.failure("The audit wasn't submitted", error),
  });

  async function submit() {
    const confirmed =
      scored ||
      (await askToConfirm({
        title: 'Submit without seeing the verdict?',
        message:
          'It goes for review once it has been analysed. You will not be able to correct or delete it.',
        confirmLabel: 'Submit anyway',
      }));
    if (confirmed) submission.mutate();
  }

  if (minor) return <Tool icon="paper-plane-outline" label="Submit" onPress={submit} />;

  return (
    <ActionButton
      label="Submit"
      variant={scored ? 'filled' : 'outline'}
      busy={submission.isPending}
      onPress={submit}
      {...MAIN}
    />
  );
}

function Retry({ id, queued }: { id: string; queued: boolean }) {
  const analysis = useAuditChange(id, () => api.retryAudit({ params: { id } }));
  const retry = () =>
    (queued ? retryItem(id) : analysis.mutateAsync()).catch((error) =>
      notify.failure("It couldn't be tried again", error),
    );
  return (
    <ActionButton
      label="Retry"
      variant="outline"
      busy={analysis.isPending}
      onPress={retry}
      {...MAIN}
    />
  );
}

interface Props {
  heading: Heading;
  /** Left out while the photo is still on the phone. */
  audit?: Audit;
  offer: Offer;
  /** Whether the way out is to the caller's own visit. */
  inVisit: boolean;
}

export function ActionBar({ heading, audit, offer, inVisit }: Props) {
  const { id, visitId } = heading;
  const ask = () => openAssistant('audit', id);
  const retakeIsMain = offer.retake && !offer.submit && !offer.resume;
  const hasMain = retakeIsMain || offer.submit || offer.retry || offer.review || offer.resume;
  const online = useOnline();
  // With no verdict to wait for, the thing to do is to carry on with the visit.
  const leaves = audit ? !hasMain && inVisit : !hasMain || (offer.submit && !online);

  return (
    <View style={styles.bar}>
      {offer.retake && !retakeIsMain && (
        <Tool icon="camera-outline" label="Retake" onPress={() => retake(heading)} />
      )}
      {audit &&
        (hasMain || leaves ? (
          <Tool icon="chatbubble-ellipses-outline" label="Ask assistant" onPress={ask} />
        ) : (
          <ActionButton
            label="Ask assistant"
            icon="chatbubble-ellipses-outline"
            variant="outline"
            onPress={ask}
            {...MAIN}
          />
        ))}
      {offer.retry && <Retry id={id} queued={!audit} />}
      {retakeIsMain && <ActionButton label="Retake" onPress={() => retake(heading)} {...MAIN} />}
      {offer.submit && <Submit heading={heading} scored={!!audit?.verdict} minor={leaves} />}
      {offer.review && <ReviewActions auditId={id} />}
      {offer.resume && (
        <ActionButton
          label="Continue this audit"
          onPress={() => router.setParams({ readOnly: undefined })}
          {...MAIN}
        />
      )}
      {leaves && (
        <ActionButton
          label="Back to visit"
          onPress={() => router.dismissTo(`/visit/${visitId}`)}
          {...MAIN}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tool: {
    minWidth: size.button,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginRight: space.xs,
  },
});
