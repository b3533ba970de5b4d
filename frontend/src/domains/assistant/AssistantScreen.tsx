import { chatContextSchema, type ChatContext } from '@shelf-audit/core';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  ActionButton,
  Callout,
  EmptyNote,
  Ghost,
  Page,
  QueryView,
  usePagePadding,
} from '@/components/ui';
import { useOnline } from '@/services/connectivity';
import { space } from '@/theme';
import { Bubble, WaitingBubble } from './Bubble';
import { Composer } from './Composer';
import { SUGGESTIONS } from './suggestions';
import { useThread } from './useThread';

function GhostThread() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.thread}>
      <View style={styles.own}>
        <Ghost width="55%" height={48} />
      </View>
      <Ghost width="80%" height={96} />
    </View>
  );
}

function Conversation({ context }: { context: ChatContext }) {
  const { thread, question } = useThread(context);
  const online = useOnline();
  const padding = usePagePadding();
  const scroller = useRef<ScrollView>(null);
  const [draft, setDraft] = useState('');
  const ready = online && thread.data !== undefined && !question.isPending;
  const showNewest = () => scroller.current?.scrollToEnd({ animated: false });

  function sendDraft() {
    setDraft('');
    question.mutate(draft.trim(), { onError: () => setDraft((typedSince) => typedSince || draft) });
  }

  const footer = (
    <>
      {!online && (
        <Callout tone="warn" icon="cloud-offline-outline" text="Assistant needs a connection" />
      )}
      {online && question.isError && (
        <Callout tone="bad" title="No answer came. Ask again." text={question.error.message} />
      )}
      <Composer
        draft={draft}
        onChange={setDraft}
        onSend={sendDraft}
        disabled={!online}
        canSend={ready && draft.trim() !== ''}
      />
    </>
  );

  return (
    <Page title="Assistant" subtitle={thread.data?.contextName} back scroll={false} footer={footer}>
      <ScrollView
        ref={scroller}
        onContentSizeChange={showNewest}
        onLayout={showNewest}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      >
        <QueryView query={thread} loading={<GhostThread />}>
          {({ messages }) => (
            <View role="log" aria-label="Conversation" aria-live="polite" style={styles.thread}>
              {messages.length === 0 && !question.isPending && (
                <EmptyNote
                  icon="chatbubbles-outline"
                  title="What would you like to know?"
                  hint="Ask about the visits you have left, your compliance, or why an audit failed."
                >
                  {SUGGESTIONS[context.contextType].map((text) => (
                    <ActionButton
                      key={text}
                      label={text}
                      variant="outline"
                      disabled={!ready}
                      onPress={() => question.mutate(text)}
                    />
                  ))}
                </EmptyNote>
              )}
              {messages.map(({ id, role, text }) => (
                <Bubble key={id} role={role} text={text} />
              ))}
              {question.isPending && (
                <>
                  <Bubble role="user" text={question.variables} />
                  <WaitingBubble />
                </>
              )}
            </View>
          )}
        </QueryView>
      </ScrollView>
    </Page>
  );
}

export function AssistantScreen() {
  const { data: context } = chatContextSchema.safeParse(useLocalSearchParams());
  if (context) return <Conversation key={context.contextId} context={context} />;
  return (
    <Page title="Assistant" back>
      <EmptyNote
        icon="chatbubbles-outline"
        title="Nothing to ask about"
        hint="Open the assistant from a visit or an audit."
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  thread: { gap: space.ms },
  own: { alignItems: 'flex-end' },
});
