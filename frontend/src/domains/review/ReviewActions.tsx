import { reviewSchema, type Review } from '@shelf-audit/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Field, goBack, notify, Sheet } from '@/components/ui';
import { api } from '@/services/api';
import { space } from '@/theme';
import { isConflict, useAuditChange } from '../verdict/useAudit';

/** Approve and Reject, for the audit's bottom bar. */
export function ReviewActions({ auditId }: { auditId: string }) {
  const [rejecting, setRejecting] = useState(false);
  // Kept here, so that closing the sheet to look at the photo again loses nothing.
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string>();
  const review = useAuditChange(auditId, (body: Review) =>
    api.reviewAudit({ params: { id: auditId }, body }),
  );

  async function decide(decision: Review) {
    if (review.isPending) return;
    try {
      const { status, learnedReferences } = await review.mutateAsync(decision);
      setRejecting(false);
      // The queue no longer leads here, so stay while there are new pictures to look over.
      if (learnedReferences.length === 0) goBack();
      notify.success(status === 'approved' ? 'Audit approved' : 'Audit sent back for a retake');
    } catch (failure) {
      if (isConflict(failure)) setRejecting(false);
      notify.failure("Your review wasn't saved", failure);
    }
  }

  function reject() {
    const checked = reviewSchema.safeParse({ decision: 'reject', reason });
    setError(checked.error?.issues[0].message);
    if (checked.success) void decide(checked.data);
  }

  return (
    <>
      <ActionButton
        large
        label="Reject"
        variant="dangerOutline"
        onPress={() => setRejecting(true)}
        style={styles.button}
      />
      <ActionButton
        large
        label="Approve"
        busy={review.isPending && !rejecting}
        onPress={() => decide({ decision: 'approve' })}
        style={styles.button}
      />
      <Sheet
        visible={rejecting}
        title="Reject this audit"
        onClose={() => setRejecting(false)}
        footer={
          <ActionButton
            large
            label="Reject audit"
            variant="danger"
            busy={review.isPending}
            onPress={reject}
          />
        }
      >
        <Field
          label="Reason"
          hint="The rep sees this and is asked for a retake."
          multiline
          autoFocus
          value={reason}
          error={error}
          onChangeText={(text) => {
            setReason(text);
            setError(undefined);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
