import { isAwaitingAnalysis, type Audit } from '@shelf-audit/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api, toFailure } from '@/services/api';
import { keys, queryClient } from '@/services/cache';

/** Most verdicts come within seconds. A long wait is not worth the battery. */
const pollDelayMs = (polls: number): number => (polls < 25 ? 300 : polls < 60 ? 1000 : 5000);

export function useAudit(id: string, onServer: boolean) {
  return useQuery({
    queryKey: keys.audits.one(id),
    queryFn: async ({ signal }) => {
      const before = queryClient.getQueryData<Audit>(keys.audits.one(id));
      const audit = await api.getAudit({ params: { id } }, { signal });
      if (before && before.status !== audit.status) refreshSummaries();
      return audit;
    },
    enabled: onServer,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      !!state.data &&
      isAwaitingAnalysis(state.data.status) &&
      pollDelayMs(state.dataUpdateCount + state.errorUpdateCount),
  });
}

/** Every other screen that shows an audit's status or figures. */
export function refreshSummaries(): void {
  for (const queryKey of [keys.audits.lists, keys.visits.all, keys.dashboard.all])
    void queryClient.invalidateQueries({ queryKey });
}

/** A call that answers with the changed audit. After a failure, the audit is read again. */
export function useAuditChange<Input = void>(id: string, send: (input: Input) => Promise<Audit>) {
  const queryKey = keys.audits.one(id);
  return useMutation({
    mutationFn: send,
    onSuccess: async (audit) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, audit);
    },
    // Someone else got there first, or only the reply was lost: either way this copy is stale.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
    onSettled: refreshSummaries,
  });
}

export const isConflict = (error: unknown): boolean => toFailure(error).status === 409;
