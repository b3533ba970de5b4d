import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, size, space, useLook, type Ink } from '@/theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

const INKS = {
  filled: 'onFill',
  outline: 'accent',
  ghost: 'accent',
  danger: 'onFill',
  dangerOutline: 'bad',
} satisfies Record<string, Ink>;

interface Props extends TappableProps {
  label: string;
  variant?: keyof typeof INKS;
  icon?: GlyphName;
  /** 56 high, for a screen's main action. */
  large?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function ActionButton({
  label,
  variant = 'filled',
  icon,
  large,
  busy,
  onPress,
  style,
  ...button
}: Props) {
  const styles = useStyles();
  const { colors } = useLook();
  const ink = INKS[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...button}
      style={[styles.button, styles[variant], large && styles.large, style]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} /> : icon && <Glyph name={icon} ink={ink} />}
      <AppText variant="strong" ink={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface IconActionProps extends TappableProps {
  icon: GlyphName;
  label: string;
  ink?: Ink;
}

export function IconAction({ icon, label, ink = 'text', style, ...button }: IconActionProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...button} style={[styles.icon, style]}>
      <Glyph name={icon} size={24} ink={ink} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  large: { minHeight: size.button },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.accentFill },
  outline: { borderWidth: 1, borderColor: colors.accent },
  ghost: {},
  danger: { backgroundColor: colors.badFill },
  dangerOutline: { borderWidth: 1, borderColor: colors.bad },
  icon: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
}));
