import { range } from 'es-toolkit';
import { View, type DimensionValue } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Panel } from './Panel';

/** A grey block where content is about to appear. */
export function Ghost({
  width = '100%',
  height = 16,
  round,
}: {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }, round && styles.round]} />;
}

export function GhostCards({ count = 3 }: { count?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {range(count).map((index) => (
        <Panel key={index}>
          <View style={styles.head}>
            <Ghost width={40} height={40} round />
            <View style={styles.lines}>
              <Ghost width="70%" />
              <Ghost width="40%" height={12} />
            </View>
          </View>
          <Ghost height={40} />
        </Panel>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  block: { borderRadius: radius.control, backgroundColor: colors.border, opacity: 0.7 },
  round: { borderRadius: radius.round },
  cards: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  lines: { flex: 1, gap: space.sm },
}));
