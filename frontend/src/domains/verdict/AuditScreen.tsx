import type { Audit } from '@shelf-audit/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { AuditMarks, Callout, Page, QueryView, usePagePadding } from '@/components/ui';
import {
  describeProgress,
  useLocalFileUri,
  useOutbox,
  useOutboxLoaded,
  useQueuedCapture,
  useQueuedSubmission,
  type CaptureItem,
} from '@/domains/outbox';
import { useUser } from '@/services/account';
import { useOnline } from '@/services/connectivity';
import { useProtectedImage } from '@/services/pictures';
import { ActionBar, type Heading } from './ActionBar';
import { DeleteAudit } from './DeleteAudit';
import { offerFor, offerForQueued } from './offer';
import { Result } from './result/Result';
import { Standing, WaitingSubmission } from './result/Standing';
import { isScored } from './spotlight';
import { useAudit } from './useAudit';
import { useOutcomeHaptic } from './useOutcomeHaptic';
import { READING, waitOnPhone, waitOnServer } from './wait';
import { Waiting } from './Waiting';

/** The value, or what it last was before it went away. */
function useLastSeen<Value>(value: Value | undefined): Value | undefined {
  const [seen, setSeen] = useState(value);
  if (value !== undefined && value !== seen) setSeen(value);
  return value ?? seen;
}

const headingOfAudit = ({ id, visitId, planogramId, planogramName, store }: Audit): Heading => ({
  id,
  visitId,
  planogramId,
  title: planogramName,
  subtitle: store.name,
});

const headingOfItem = ({ id, capture, title, subtitle }: CaptureItem): Heading => ({
  id,
  visitId: capture.visitId!,
  planogramId: capture.planogramId,
  title,
  subtitle,
});

function AuditPage({ id, readOnly }: { id: string; readOnly: boolean }) {
  const user = useUser();
  const online = useOnline();
  const padding = usePagePadding();
  const outbox = useOutbox();
  const queued = useQueuedCapture(id);
  const query = useAudit(id, useOutboxLoaded() && !queued);
  const audit = queued ? undefined : query.data;
  const scored = audit && isScored(audit) ? audit : undefined;

  // What leaves the outbox stays on screen until the server's answer takes its place.
  const sent = useLastSeen(queued);
  const localUri = useLastSeen(useLocalFileUri(queued));
  const submission = useQueuedSubmission(id);
  const wasSubmitted = useLastSeen(submission) !== undefined;
  const submitting = submission
    ? submission.syncState !== 'error'
    : wasSubmitted && query.fetchStatus !== 'idle';

  const serverUri = useProtectedImage(audit?.photo?.previewUrl).uri;
  const heading = audit ? headingOfAudit(audit) : sent && headingOfItem(sent);
  const offer = audit
    ? offerFor(audit, { readOnly, submitting })
    : queued && offerForQueued(queued, { readOnly, submitting });
  const wait = (() => {
    if (queued) return waitOnPhone(queued, online, describeProgress(queued, outbox, online).text);
    if (audit) return scored ? undefined : waitOnServer(audit, online && !query.isError);
    return sent && query.isFetching ? READING : undefined;
  })();
  useOutcomeHaptic(wait?.state ?? scored?.verdict);

  const marked = audit ?? sent?.capture;
  const inVisit = !readOnly && (!audit || audit.rep.id === user.id);
  return (
    <Page
      back
      title={heading?.title ?? 'Audit'}
      subtitle={heading?.subtitle}
      scroll={false}
      footer={heading && offer && <ActionBar {...{ heading, audit, offer, inVisit }} />}
    >
      {scored && offer ? (
        <Result audit={scored} offer={offer} signed={!inVisit} onRefresh={query.refetch} />
      ) : wait ? (
        <Waiting wait={wait} photoUri={localUri ?? serverUri}>
          {marked && <AuditMarks audit={marked} withQuality />}
          {audit && <Standing audit={audit} />}
          <WaitingSubmission auditId={id} />
          {audit?.submitRequested && wait.state === 'analysing' && (
            <Callout text="It will be submitted as soon as it has its verdict." />
          )}
          {offer?.delete && wait.state !== 'analysing' && <DeleteAudit id={id} queued={!!queued} />}
        </Waiting>
      ) : (
        <View style={padding}>
          <QueryView query={query}>{() => null}</QueryView>
        </View>
      )}
    </Page>
  );
}

export function AuditScreen() {
  const { id, readOnly } = useLocalSearchParams<{ id: string; readOnly?: string }>();
  return <AuditPage key={id} id={id} readOnly={readOnly !== undefined} />;
}
