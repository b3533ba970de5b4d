import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, Panel, SectionLabel, Tappable } from '@/components/ui';
import { makeStyles, size, space } from '@/theme';
import type { Subject } from '../spotlight';
import type { Evidence } from '../useEvidence';

interface SectionProps {
  title: string;
  aside?: string;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <SectionLabel>{title}</SectionLabel>
        {aside ? (
          <AppText variant="caption" ink="secondary">
            {aside}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** A card whose rows run from edge to edge. */
export function Rows({ children }: { children: ReactNode }) {
  return <Panel style={useStyles().rows}>{children}</Panel>;
}

interface TraceRowProps {
  evidence: Evidence;
  subject: Subject;
  label?: string;
  testID?: string;
  children: ReactNode;
}

/** A row that shows its subject on the photo. */
export function TraceRow({ evidence, subject, label, testID, children }: TraceRowProps) {
  const styles = useStyles();
  const showing = evidence.isShowing(subject);
  return (
    <Tappable
      aria-label={label}
      accessibilityHint="Shows it on the photo"
      testID={testID}
      onPress={() => evidence.toggle(subject)}
      style={[styles.row, showing && styles.showing]}
    >
      {children}
    </Tappable>
  );
}

const BATCH = 50;

/** The first few of a list that may hold thousands, and a button for more. */
export function Some<Item>(props: {
  of: Item[];
  first: number;
  children: (item: Item, index: number) => ReactNode;
}) {
  const [asked, setAsked] = useState(0);
  const limit = props.first + asked;
  // A button for one more row would take that row's place.
  const shown = props.of.length <= limit + 1 ? props.of : props.of.slice(0, limit);
  const hidden = props.of.length - shown.length;
  return (
    <>
      {shown.map(props.children)}
      {hidden > 0 && (
        <ActionButton
          label={`Show ${Math.min(hidden, BATCH)} more`}
          variant="ghost"
          onPress={() => setAsked(asked + BATCH)}
        />
      )}
    </>
  );
}

const MARKER = 3;

const useStyles = makeStyles((colors) => ({
  section: { gap: space.sm },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
  },
  rows: { gap: 0, paddingHorizontal: 0, paddingVertical: space.sm, overflow: 'hidden' },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.sm,
    paddingLeft: space.md - MARKER,
    paddingRight: space.md,
    borderLeftWidth: MARKER,
    borderLeftColor: 'transparent',
  },
  showing: { borderLeftColor: colors.accent, backgroundColor: colors.accentTint },
}));
