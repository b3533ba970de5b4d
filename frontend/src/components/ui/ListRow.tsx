import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Glyph, GlyphDisc, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  icon?: GlyphName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** A row with `onPress` ends in a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, icon, tone, leading, trailing, onPress }: Props) {
  const content = (
    <>
      {leading ?? (icon && <GlyphDisc name={icon} tone={tone} />)}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="small" ink="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Glyph name="chevron-forward" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.ms },
  words: { flex: 1, gap: 2 },
});
