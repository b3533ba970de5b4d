import { mapValues } from 'es-toolkit';
import { COMPLIANCE_AVERAGE } from './compliance';
import { COURTESY, FOLLOW_UP } from './conversation';
import { AUDIT_REASONS } from './reasons';
import { UNSUPPORTED } from './unsupported';
import { REMAINING_VISITS } from './visits';

/** What the classifier learns from. `_name_` stands for a store, chain, program or person. */
export const EXAMPLES = mapValues(
  {
    remaining_visits: REMAINING_VISITS,
    compliance_average: COMPLIANCE_AVERAGE,
    audit_reasons: AUDIT_REASONS,
    follow_up: FOLLOW_UP,
    courtesy: COURTESY,
    unsupported: UNSUPPORTED,
  },
  (wordings) => wordings.trim().split(/\s*[|\n]\s*/),
);

export type Intent = keyof typeof EXAMPLES;
