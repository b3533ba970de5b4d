import { View } from 'react-native';
import { makeStyles, radius, space, type Ink } from '@/theme';
import { AppText } from './AppText';

/** The grey strip of two or three figures at the foot of a card. */
export function FigureStrip({
  figures,
}: {
  figures: { label: string; value: string; ink?: Ink }[];
}) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, ink }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divided]}>
          <AppText variant="figure" ink={ink} centered>
            {value}
          </AppText>
          <AppText variant="caption" ink="secondary" centered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    paddingVertical: space.sm,
    borderRadius: radius.strip,
    backgroundColor: colors.inset,
  },
  figure: { flex: 1, paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
