import type { Audit, BoxEdit } from '@shelf-audit/core';
import { notify, VERDICT_PILLS } from '@/components/ui';
import { api } from '@/services/api';
import { useAuditChange } from '../useAudit';

export interface Corrector {
  busy: boolean;
  /** Resolves to the audit scored again, or to null once the failure has been shown. */
  apply(edit: BoxEdit): Promise<Audit | null>;
}

export function useCorrection(audit: Audit): Corrector {
  const change = useAuditChange(audit.id, (edit: BoxEdit) =>
    api.correctAudit({
      params: { id: audit.id },
      body: { edit, seenCorrections: audit.corrections.length },
    }),
  );
  return {
    busy: change.isPending,
    async apply(edit) {
      try {
        const scored = await change.mutateAsync(edit);
        if (scored.verdict && scored.verdict !== audit.verdict)
          notify.info(`The verdict is now ${VERDICT_PILLS[scored.verdict].label}`);
        return scored;
      } catch (error) {
        notify.failure("The correction wasn't saved", error);
        return null;
      }
    },
  };
}
