import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  label: string;
  selected: boolean;
  role?: keyof typeof MARKS;
  onPress: () => void;
}

/** One line of a list to pick from, where chips would be too many. */
export function OptionRow({ label, selected, role = 'radio', onPress }: Props) {
  return (
    <Tappable role={role} aria-checked={selected} onPress={onPress} style={styles.option}>
      <Glyph
        name={MARKS[role][selected ? 'on' : 'off']}
        ink={selected ? 'accent' : 'secondary'}
        size={22}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.ms },
  label: { flex: 1 },
});
