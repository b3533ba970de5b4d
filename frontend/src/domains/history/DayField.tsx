import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { ActionButton, ListRow, useIsVeiled } from '@/components/ui';
import { localDay } from '@/services/dates';

export interface DayFieldProps {
  label: string;
  day: string;
  onChange: (day: string) => void;
}

export function DayField({ label, day, onChange }: DayFieldProps) {
  const [open, setOpen] = useState(false);
  const veiled = useIsVeiled();
  const shown = format(parseISO(day), 'd MMM yyyy');
  return (
    <View>
      <ListRow
        title={label}
        trailing={
          <ActionButton
            label={shown}
            aria-label={`${label}: ${shown}`}
            icon="calendar-outline"
            variant="outline"
            onPress={() => setOpen(!open)}
          />
        }
      />
      {open && !veiled && (
        <DateTimePicker
          value={parseISO(day)}
          maximumDate={new Date()}
          display={Platform.select({ ios: 'inline', default: 'default' })}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false);
            onChange(localDay(date));
          }}
        />
      )}
    </View>
  );
}
