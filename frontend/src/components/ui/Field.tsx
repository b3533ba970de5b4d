import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { font, makeStyles, radius, size, space, useLook } from '@/theme';
import { IconAction } from './ActionButton';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: GlyphName;
  error?: string | null;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  icon,
  error,
  hint,
  secureTextEntry,
  style,
  ...input
}: Props) {
  const styles = useStyles();
  const { colors } = useLook();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error || hint;

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
          input.editable === false && styles.disabled,
        ]}
      >
        {icon && <Glyph name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconAction
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            ink="secondary"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {note ? (
        <AppText
          variant="small"
          ink={error ? 'bad' : 'secondary'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.ms,
    paddingRight: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.bad },
  disabled: { borderColor: colors.border, backgroundColor: colors.inset },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.ms,
    color: colors.text,
    fontFamily: font.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
