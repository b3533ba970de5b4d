import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { Choice, ChoiceRow } from '@/components/ui';
import { useLocalDay } from '@/services/dates';
import { DatesSheet, StoreSheet } from './filter-sheets';
import { describeRange, rangePresets, type HistoryFilters } from './filters';

interface Props {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

const VERDICTS = [
  { verdict: 'pass', label: 'Pass' },
  { verdict: 'fail', label: 'Fail' },
] as const;

export function FilterBar({ filters, onChange }: Props) {
  const { days, store } = filters;
  const [sheet, setSheet] = useState<'dates' | 'store'>();
  const preset = rangePresets(useLocalDay()).find((preset) => isEqual(preset.days, days));
  const dates = days && (preset?.label ?? describeRange(days));
  const close = () => setSheet(undefined);

  function change(changes: HistoryFilters) {
    close();
    onChange({ ...filters, ...changes });
  }

  return (
    <>
      <ChoiceRow label="Filters" scroll>
        <Choice
          role="button"
          icon="calendar-outline"
          label={dates ?? 'Dates'}
          aria-label={`Dates: ${dates ?? 'any time'}`}
          selected={!!days}
          onPress={() => setSheet('dates')}
        />
        <Choice
          role="button"
          icon="storefront-outline"
          label={store?.name ?? 'Store'}
          aria-label={`Store: ${store?.name ?? 'all'}`}
          selected={!!store}
          onPress={() => setSheet('store')}
        />
        {VERDICTS.map(({ verdict, label }) => {
          const selected = filters.verdict === verdict;
          return (
            <Choice
              key={verdict}
              role="checkbox"
              label={label}
              selected={selected}
              onPress={() => change({ verdict: selected ? undefined : verdict })}
            />
          );
        })}
      </ChoiceRow>
      {sheet === 'dates' && (
        <DatesSheet value={days} onPick={(days) => change({ days })} onClose={close} />
      )}
      {sheet === 'store' && (
        <StoreSheet value={store} onPick={(store) => change({ store })} onClose={close} />
      )}
    </>
  );
}
