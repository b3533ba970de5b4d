import {
  formatPct,
  QUALITY_FLAG_LABELS,
  type AuditStatus,
  type AuditSummary,
  type Verdict,
} from '@shelf-audit/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoment } from '@/services/dates';
import { space, type Tone } from '@/theme';
import { FigureStrip } from './FigureStrip';
import type { GlyphName } from './Glyph';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import { Pill } from './Pill';

export const AUDIT_STATUS_PILLS: Record<AuditStatus, { label: string; tone: Tone }> = {
  queued: { label: 'Queued', tone: 'warn' },
  analysing: { label: 'Analysing', tone: 'accent' },
  done: { label: 'Not submitted', tone: 'neutral' },
  failed: { label: 'Analysis failed', tone: 'bad' },
  submitted: { label: 'Submitted', tone: 'accent' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
};

export const VERDICT_PILLS: Record<Verdict, { label: string; tone: Tone; icon: GlyphName }> = {
  pass: { label: 'PASS', tone: 'good', icon: 'checkmark' },
  fail: { label: 'FAIL', tone: 'bad', icon: 'close' },
};

interface MarksProps {
  audit: Pick<AuditSummary, 'live' | 'qualityFlags'> &
    Partial<Pick<AuditSummary, 'offSite' | 'corrected' | 'verdictChangedByHand'>>;
  withQuality?: boolean;
  /** Pills to put first. */
  children?: ReactNode;
}

/** Pills for whatever bears on how far an audit can be trusted. */
export function AuditMarks({ audit, withQuality, children }: MarksProps) {
  const flags = withQuality ? audit.qualityFlags : [];
  if (!children && audit.live && !audit.offSite && !audit.corrected && flags.length === 0)
    return null;
  return (
    <View testID="audit-marks" style={styles.pills}>
      {children}
      {audit.offSite && <Pill label="Off-site" tone="warn" icon="location" />}
      {!audit.live && <Pill label="Not taken live" tone="warn" />}
      {audit.verdictChangedByHand ? (
        <Pill label="Verdict changed by hand" tone="warn" />
      ) : (
        audit.corrected && <Pill label="Corrected" />
      )}
      {flags.map((flag) => (
        <Pill key={flag} label={QUALITY_FLAG_LABELS[flag]} tone="warn" />
      ))}
    </View>
  );
}

interface Props {
  audit: AuditSummary;
  /** Adds the rep, the distributor and the photo's quality flags, and drops the status. */
  forReviewer?: boolean;
  onPress: () => void;
}

/** An audit in the history or the review queue. */
export function AuditRow({ audit, forReviewer, onPress }: Props) {
  const { compliancePct, sosPct, osaPct } = audit;
  const retaken = audit.replacedBy !== null && audit.status === 'done';
  const detail = [
    audit.planogramName,
    forReviewer && `${audit.rep.name} · ${audit.distributor.name}`,
    formatMoment(audit.capturedAt),
  ];
  return (
    <Panel onPress={onPress}>
      <ListRow
        title={audit.store.name}
        detail={detail.filter(Boolean).join('\n')}
        trailing={
          <View style={styles.verdict}>
            {audit.verdict && <Pill {...VERDICT_PILLS[audit.verdict]} />}
          </View>
        }
      />
      {compliancePct !== null && sosPct !== null && osaPct !== null && (
        <FigureStrip
          figures={[
            { label: 'Compliance', value: formatPct(compliancePct, audit.passThreshold) },
            { label: 'Share of shelf', value: formatPct(sosPct) },
            { label: 'Availability', value: formatPct(osaPct) },
          ]}
        />
      )}
      <AuditMarks audit={audit} withQuality={forReviewer}>
        {!forReviewer && (
          <Pill {...(retaken ? { label: 'Retaken' } : AUDIT_STATUS_PILLS[audit.status])} />
        )}
      </AuditMarks>
    </Panel>
  );
}

const styles = StyleSheet.create({
  verdict: { alignSelf: 'flex-start' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
