import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Tappable } from './Tappable';

/** A card. With `onPress` the whole of it is one button, so it holds no other. */
export function Panel({ onPress, style, ...view }: ViewProps & { onPress?: () => void }) {
  const styles = useStyles();
  if (onPress) return <Tappable onPress={onPress} {...view} style={[styles.panel, style]} />;
  return <View {...view} style={[styles.panel, style]} />;
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = makeStyles((colors) => ({
  panel: {
    gap: space.ms,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  rule: { height: 1, backgroundColor: colors.border },
}));
