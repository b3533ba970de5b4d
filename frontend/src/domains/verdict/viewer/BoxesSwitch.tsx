import { View } from 'react-native';
import { AppText, Tappable } from '@/components/ui';
import { makeStyles, radius, size, space } from '@/theme';

/** The overlay toggle. Its label is part of the target, which a bare switch is too small to be. */
export function BoxesSwitch({ on, onChange }: { on: boolean; onChange: (on: boolean) => void }) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label="Detection boxes"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        Boxes
      </AppText>
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.xs,
  },
  track: { width: 38, padding: 2, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 18, height: 18, borderRadius: radius.round, backgroundColor: colors.onFill },
}));
