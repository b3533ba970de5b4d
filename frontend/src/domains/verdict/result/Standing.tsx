import type { Audit } from '@shelf-audit/core';
import { StyleSheet } from 'react-native';
import { ActionButton, Callout } from '@/components/ui';
import { useQueuedSubmission } from '@/domains/outbox';
import { useOnline } from '@/services/connectivity';
import { space } from '@/theme';
import { lookAt } from '../navigation';
import { formatDistance } from '../wording';

/** A submission that is still on the phone. It says nothing while it is simply being sent. */
export function WaitingSubmission({ auditId }: { auditId: string }) {
  const online = useOnline();
  const submission = useQueuedSubmission(auditId);
  if (submission?.syncState === 'error')
    return (
      <Callout
        tone="bad"
        title="Not submitted"
        text={submission.problem?.message ?? 'It could not be sent.'}
      />
    );
  if (!submission || (online && !submission.problem)) return null;
  return (
    <Callout
      icon="cloud-upload-outline"
      text="This audit will be submitted when the server can be reached."
    />
  );
}

/** What has become of the audit since it was scored. */
export function Standing({ audit }: { audit: Audit }) {
  const { status, reviewerName, rejectReason, replacedBy } = audit;
  const reviewer = reviewerName ?? 'a supervisor';
  return (
    <>
      {status === 'rejected' && (
        <Callout tone="bad" title={`Rejected by ${reviewer}`} text={rejectReason ?? ''} />
      )}
      {status === 'approved' && <Callout tone="good" text={`Approved by ${reviewer}`} />}
      {replacedBy && (
        <Callout tone="neutral" text="A retake has replaced this audit.">
          <ActionButton
            label="Open the retake"
            variant="ghost"
            onPress={() => lookAt(replacedBy)}
            style={styles.link}
          />
        </Callout>
      )}
    </>
  );
}

export function LocationDoubts({ audit }: { audit: Audit }) {
  const { offSite, distanceM, accuracyM, mockedLocation } = audit;
  const accuracy = accuracyM === null ? '' : `, with GPS accurate to ${formatDistance(accuracyM)}`;
  return (
    <>
      {offSite && distanceM !== null && (
        <Callout
          tone="warn"
          icon="location"
          text={`Taken ${formatDistance(distanceM)} from the store${accuracy}.`}
        />
      )}
      {mockedLocation && (
        <Callout
          tone="bad"
          title="Mocked location"
          text="The phone reported that an app, not the GPS, set its position."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: -space.md, marginVertical: -space.sm },
});
