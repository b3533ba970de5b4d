import { LIMITS } from '@shelf-audit/core';
import { View } from 'react-native';
import { Field, IconAction } from '@/components/ui';
import { makeStyles, radius, size, space } from '@/theme';

interface Props {
  draft: string;
  onChange: (draft: string) => void;
  onSend: () => void;
  /** Nothing can be typed. */
  disabled: boolean;
  canSend: boolean;
}

export function Composer({ draft, onChange, onSend, disabled, canSend }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Field
          label="Your question"
          hideLabel
          placeholder="Ask a question"
          value={draft}
          onChangeText={onChange}
          maxLength={LIMITS.chatCharacters}
          editable={!disabled}
          aria-disabled={disabled}
          enterKeyHint="send"
          submitBehavior="submit"
          // The web build does not know `submitBehavior`.
          blurOnSubmit={false}
          onSubmitEditing={() => canSend && onSend()}
        />
      </View>
      <IconAction
        icon="arrow-up"
        label="Send"
        ink="onFill"
        disabled={!canSend}
        onPress={onSend}
        style={styles.send}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  field: { flex: 1 },
  send: {
    width: size.field,
    height: size.field,
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
}));
