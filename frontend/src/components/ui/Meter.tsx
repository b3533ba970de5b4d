import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { inkOf, makeStyles, radius, useLook, type Tone } from '@/theme';

interface Props {
  value: number;
  max: number;
  label: string;
  tone?: Tone;
}

/** A progress bar, which turns green when it is full. */
export function Meter({ value, max, label, tone = value >= max ? 'good' : 'accent' }: Props) {
  const styles = useStyles();
  const { colors } = useLook();
  const filled = max > 0 ? clamp(value / max, 0, 1) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filled * 100)}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${filled * 100}%`, backgroundColor: colors[inkOf(tone)] }]}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.round },
}));
