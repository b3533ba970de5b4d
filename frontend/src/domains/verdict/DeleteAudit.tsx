import { useMutation } from '@tanstack/react-query';
import { ActionButton, askToConfirm, goBack, notify } from '@/components/ui';
import { discardItem } from '@/domains/outbox';
import { api } from '@/services/api';
import { keys, queryClient } from '@/services/cache';
import { refreshSummaries } from './useAudit';

/** `queued` is for a photo that is still on the phone. */
export function DeleteAudit({ id, queued }: { id: string; queued?: boolean }) {
  const deletion = useMutation({
    mutationFn: async () =>
      void (await (queued ? discardItem(id) : api.deleteAudit({ params: { id } }))),
    onSuccess: () => {
      goBack();
      queryClient.removeQueries({ queryKey: keys.audits.one(id) });
      refreshSummaries();
      notify.success('Audit deleted');
    },
    onError: (error) => notify.failure("The audit wasn't deleted", error),
  });

  async function confirm() {
    const confirmed = await askToConfirm({
      title: 'Delete this audit?',
      message: "Its photo and result will be gone, and this can't be undone.",
      confirmLabel: 'Delete',
      danger: true,
    });
    if (confirmed) deletion.mutate();
  }

  return (
    <ActionButton
      label="Delete audit"
      icon="trash-outline"
      variant="dangerOutline"
      busy={deletion.isPending}
      onPress={confirm}
    />
  );
}
