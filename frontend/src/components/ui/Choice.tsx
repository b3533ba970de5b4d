import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, size, space } from '@/theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  label: string;
  selected: boolean;
  /** One of several, any of several, or a chip that opens something. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: GlyphName;
}

/** A chip. It looks 36 high inside a 44 touch target. */
export function Choice({ label, selected, role = 'radio', icon, style, ...button }: Props) {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      {...button}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Glyph name={icon} size={16} ink={ink} />}
        <AppText variant="label" ink={ink} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

/** A labelled group of chips, which wraps, or with `scroll` stays on one line. */
export function ChoiceRow({
  label,
  scroll,
  children,
}: {
  label: string;
  scroll?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const group = (
    <View role="group" aria-label={label} style={[styles.row, !scroll && styles.wrap]}>
      {children}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
