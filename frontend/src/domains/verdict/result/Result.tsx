import type { Box } from '@shelf-audit/core';
import { partition } from 'es-toolkit';
import { useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  ActionButton,
  AppText,
  AuditMarks,
  Callout,
  Panel,
  usePagePadding,
  usePullToRefresh,
} from '@/components/ui';
import { useOnline } from '@/services/connectivity';
import { formatMoment } from '@/services/dates';
import { size, space } from '@/theme';
import { Inspector } from '../correction/Inspector';
import { Questions } from '../correction/Questions';
import { useCorrection } from '../correction/useCorrection';
import { DeleteAudit } from '../DeleteAudit';
import { lookAt } from '../navigation';
import type { Offer } from '../offer';
import type { ScoredAudit } from '../spotlight';
import { useEvidence, type Evidence } from '../useEvidence';
import { CaptureFacts } from './CaptureFacts';
import { Comparison } from './Comparison';
import { Corrections, LearnedPictures } from './Corrections';
import { FixList } from './FixList';
import { PinnedPhoto, TALLEST_PHOTO } from './PinnedPhoto';
import { Rows, Section, Some } from './Section';
import { ShareBars } from './ShareBars';
import { SkuTable } from './SkuTable';
import { LocationDoubts, Standing, WaitingSubmission } from './Standing';
import { TierList } from './TierList';
import { VerdictCard } from './VerdictCard';

function BeforeAndAfter({ audit }: { audit: ScoredAudit }) {
  const { previous } = audit;
  if (!previous) return null;
  return (
    <Section title="Since the last photo" aside={formatMoment(previous.capturedAt)}>
      <Rows>
        <Comparison audit={audit} before={previous} headings={['Before', 'After']} />
        <ActionButton
          label="Open the earlier audit"
          variant="ghost"
          onPress={() => lookAt(previous.id)}
        />
      </Rows>
    </Section>
  );
}

function FailReasons({ reasons }: { reasons: string[] }) {
  if (reasons.length === 0) return null;
  return (
    <Section title="Why it failed">
      <Panel style={styles.reasons}>
        <Some of={reasons} first={4}>
          {(reason, index) => (
            <AppText key={index} variant="small">
              {reason}
            </AppText>
          )}
        </Some>
      </Panel>
    </Section>
  );
}

/** In a shorter window the photo stays pinned only while something is spotlit on it. */
const ROOM_TO_PIN = 700;

interface Props {
  audit: ScoredAudit;
  offer: Offer;
  /** Says who took it and when, for anyone who did not just take it. */
  signed: boolean;
  onRefresh: () => Promise<unknown>;
}

/** The verdict first, then the photo, then what to do, then all that lies behind the figures. */
export function Result({ audit, offer, signed, onRefresh }: Props) {
  const padding = usePagePadding();
  const pull = usePullToRefresh(onRefresh);
  const online = useOnline();
  const evidence = useEvidence(audit);
  const corrector = useCorrection(audit);
  const [inspected, setInspected] = useState<{ box?: Box }>();

  const { height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const heights = useRef({ page: 0, summary: 0 });
  // Notices can push the photo off a small screen, where a tap on a figure would seem to do nothing.
  const revealing: Evidence = {
    ...evidence,
    toggle(subject) {
      evidence.toggle(subject);
      const { page, summary } = heights.current;
      const y = summary + TALLEST_PHOTO * height + size.bar + space.md - page;
      if (y > 0) scroller.current?.scrollTo({ y });
    },
  };

  const traceable = { audit, evidence };
  const correctable = offer.correct && online;
  const asking = { audit, corrector, onShow: evidence.toggle };
  const [decisive, minor] = partition(
    correctable ? audit.insights.questions : [],
    (question) => question.decisive,
  );

  return (
    <>
      <ScrollView
        ref={scroller}
        onLayout={({ nativeEvent }) => (heights.current.page = nativeEvent.layout.height)}
        stickyHeaderIndices={height >= ROOM_TO_PIN || evidence.spotlight ? [1] : []}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
        refreshControl={<RefreshControl {...pull} />}
      >
        <View
          onLayout={({ nativeEvent }) => (heights.current.summary = nativeEvent.layout.height)}
          style={styles.summary}
        >
          {signed && (
            <AppText variant="small" ink="secondary">
              {audit.rep.name} · {formatMoment(audit.capturedAt)}
            </AppText>
          )}
          <Standing audit={audit} />
          <WaitingSubmission auditId={audit.id} />
          <VerdictCard audit={audit} evidence={revealing} doubts={decisive.length} />
          <AuditMarks audit={audit} withQuality />
          <LocationDoubts audit={audit} />
          {audit.insights.notices.map(({ kind, text }) => (
            <Callout key={kind} tone="warn" text={text} />
          ))}
        </View>
        <PinnedPhoto {...traceable} onOpen={(box) => setInspected({ box })} />
        <View style={styles.details}>
          <Questions title="Could change the verdict" questions={decisive} {...asking} />
          <LearnedPictures audit={audit} />
          <FixList {...traceable} />
          <BeforeAndAfter audit={audit} />
          <SkuTable {...traceable} />
          <FailReasons reasons={audit.failReasons} />
          <Questions title="Worth a second look" questions={minor} {...asking} />
          <ShareBars {...traceable} />
          <TierList {...traceable} />
          <Corrections {...traceable} />

          <CaptureFacts audit={audit} />
          {offer.delete && <DeleteAudit id={audit.id} />}
        </View>
      </ScrollView>
      {inspected && (
        <Inspector
          {...traceable}
          firstBox={inspected.box}
          corrector={offer.correct ? corrector : undefined}
          onClose={() => setInspected(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingBottom: space.xs },
  details: { gap: space.lg, paddingTop: space.ms, paddingBottom: space.sm },
  reasons: { gap: space.sm },
});
