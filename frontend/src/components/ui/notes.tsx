import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toFailure } from '@/services/api';
import { size, space } from '@/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { GhostCards } from './Ghost';
import { Glyph, type GlyphName } from './Glyph';

interface EmptyNoteProps {
  icon: GlyphName;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyNote({ icon, title, hint, children }: EmptyNoteProps) {
  return (
    <View style={styles.note}>
      <Glyph name={icon} size={48} />
      <AppText variant="title" centered>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="small" ink="secondary" centered>
          {hint}
        </AppText>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

function OfflineNote() {
  return (
    <EmptyNote
      icon="cloud-offline-outline"
      title="You're offline"
      hint="This isn't saved on the phone yet. It will load when you're back online."
    />
  );
}

function FailureNote({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { kind, message } = toFailure(error);
  if (kind === 'forbidden')
    return <EmptyNote icon="lock-closed-outline" title="No access" hint={message} />;
  if (kind === 'missing')
    return <EmptyNote icon="search-outline" title="Not found" hint={message} />;
  const words =
    kind === 'unreachable'
      ? {
          title: message,
          hint: 'Check your connection. Some Wi-Fi networks need you to sign in first.',
        }
      : { title: "That didn't load", hint: message };
  return (
    <EmptyNote icon="alert-circle-outline" {...words}>
      {onRetry && <ActionButton label="Try again" variant="outline" onPress={() => onRetry()} />}
    </EmptyNote>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  /** Shaped like the content. */
  loading?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The data if there is any, however old; otherwise the offline, error or loading state. */
export function QueryView<Data>({
  query,
  loading = <GhostCards />,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') return <OfflineNote />;
  if (query.error && query.fetchStatus === 'idle')
    return <FailureNote error={query.error} onRetry={query.refetch} />;
  return loading;
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: size.form,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  actions: { marginTop: space.sm, gap: space.sm },
});
