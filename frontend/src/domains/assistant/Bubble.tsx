import type { ChatMessage } from '@shelf-audit/core';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/ui';
import { makeStyles, radius, space, useLook } from '@/theme';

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
      <AppText selectable ink={own ? 'onFill' : 'text'}>
        {text}
      </AppText>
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
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderRadius: radius.card,
  },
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
