import type { ChatMessage } from '@shelf-audit/core';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/ui';
import { makeStyles, radius, space, useLook } from '@/theme';

const BULLET = '• ';

/** Sets an answer's list items with a hanging indent. */
function AnswerLines({ text }: { text: string }) {
  const styles = useStyles();
  return text.split(/\n+/).map((line, index) =>
    line.startsWith(BULLET) ? (
      <View key={index} style={styles.item}>
        <AppText ink="secondary">•</AppText>
        <AppText style={styles.itemText}>{line.slice(BULLET.length)}</AppText>
      </View>
    ) : (
      <AppText key={index}>{line}</AppText>
    ),
  );
}

export function Bubble({ role, text }: Pick<ChatMessage, 'role' | 'text'>) {
  const styles = useStyles();
  const own = role === 'user';
  return (
    <View
      accessible
      role="article"
      aria-label={`${own ? 'You' : 'Assistant'}: ${text}`}
      testID={`${role}-message`}
      style={[styles.bubble, styles[role]]}
    >
      {own ? <AppText ink="onFill">{text}</AppText> : <AnswerLines text={text} />}
    </View>
  );
}

export function WaitingBubble() {
  const styles = useStyles();
  const { colors } = useLook();
  return (
    <View style={[styles.bubble, styles.assistant]}>
      <ActivityIndicator aria-label="Looking that up" color={colors.secondary} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    maxWidth: '92%',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderRadius: radius.card,
  },
  item: { flexDirection: 'row', gap: space.sm },
  itemText: { flexShrink: 1 },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.accentFill,
  },
  assistant: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
