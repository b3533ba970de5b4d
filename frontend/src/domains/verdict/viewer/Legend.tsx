import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '@/components/ui';
import { space } from '@/theme';
import { DOUBT_SIGN, MARK_KINDS, MARK_LABELS, type Mark } from './marks';
import { MarkShapes, ON_PHOTO } from './MarkShapes';

const SWATCH = 22;
const SAMPLE = [{ x: 4, y: 4, w: SWATCH - 8, h: SWATCH - 8 }];

/** Explains the kinds of mark that this photo has. */
export function Legend({ marks }: { marks: Mark[] }) {
  const kinds = MARK_KINDS.filter((kind) => marks.some((mark) => mark.kind === kind));
  return (
    <View style={styles.legend}>
      {kinds.map((kind) => (
        <View key={kind} style={styles.entry}>
          <View aria-hidden style={styles.swatch}>
            <Svg width={SWATCH} height={SWATCH}>
              <MarkShapes kind={kind} rects={SAMPLE} />
            </Svg>
          </View>
          <AppText variant="caption" ink="secondary">
            {MARK_LABELS[kind]}
          </AppText>
        </View>
      ))}
      {marks.some((mark) => mark.sign) && (
        <View style={styles.entry}>
          <AppText variant="label">{DOUBT_SIGN}</AppText>
          <AppText variant="caption" ink="secondary">
            Name in doubt
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.ms, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { borderRadius: space.xs, backgroundColor: ON_PHOTO.page },
});
