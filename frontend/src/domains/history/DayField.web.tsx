import { daySchema } from '@shelf-audit/core';
import { ListRow } from '@/components/ui';
import { localDay } from '@/services/dates';
import { font, radius, size, space, useLook } from '@/theme';
import type { DayFieldProps } from './DayField';

export function DayField({ label, day, onChange }: DayFieldProps) {
  const { colors } = useLook();
  const input = (
    <input
      type="date"
      aria-label={label}
      value={day}
      max={localDay()}
      onChange={({ target }) => daySchema.safeParse(target.value).success && onChange(target.value)}
      style={{
        height: size.touch,
        padding: `0 ${space.ms}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        background: colors.card,
        color: colors.text,
        font: `16px ${font.regular}`,
      }}
    />
  );
  return <ListRow title={label} trailing={input} />;
}
