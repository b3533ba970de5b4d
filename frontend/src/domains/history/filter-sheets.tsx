import type { Named } from '@shelf-audit/core';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import {
  ActionButton,
  Callout,
  Choice,
  ChoiceRow,
  EmptyNote,
  Field,
  OptionRow,
  QueryView,
  SectionLabel,
  Sheet,
} from '@/components/ui';
import { useLocalDay } from '@/services/dates';
import { DayField } from './DayField';
import { rangePresets, type DayRange } from './filters';
import { choicesQuery } from './queries';

interface Props<Value> {
  value: Value | undefined;
  onPick: (value: Value | undefined) => void;
  onClose: () => void;
}

export function DatesSheet({ value, onPick, onClose }: Props<DayRange>) {
  const presets = rangePresets(useLocalDay());
  const [range, setRange] = useState(value ?? presets[1].days);
  const backwards = range.first > range.last;
  return (
    <Sheet
      visible
      title="Dates"
      onClose={onClose}
      footer={
        <ActionButton
          large
          label="Show these dates"
          disabled={backwards}
          onPress={() => onPick(range)}
        />
      }
    >
      <ChoiceRow label="Period">
        <Choice label="Any time" selected={!value} onPress={() => onPick(undefined)} />
        {presets.map(({ label, days }) => (
          <Choice
            key={label}
            label={label}
            selected={isEqual(days, value)}
            onPress={() => onPick(days)}
          />
        ))}
      </ChoiceRow>
      <SectionLabel>Or choose a range</SectionLabel>
      <DayField
        label="First day"
        day={range.first}
        onChange={(first) => setRange({ ...range, first })}
      />
      <DayField
        label="Last day"
        day={range.last}
        onChange={(last) => setRange({ ...range, last })}
      />
      {backwards && <Callout tone="bad" text="The first day is after the last day." />}
    </Sheet>
  );
}

export function StoreSheet({ value, onPick, onClose }: Props<Named>) {
  const choices = useQuery(choicesQuery);
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();

  const option = (store: Named | undefined) => (
    <OptionRow
      label={store?.name ?? 'All stores'}
      selected={store?.id === value?.id}
      onPress={() => onPick(store)}
    />
  );

  return (
    <Sheet visible title="Store" scroll={false} onClose={onClose}>
      <Field
        label="Search stores"
        hideLabel
        icon="search"
        placeholder="Search stores"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <QueryView query={choices}>
        {({ stores }) => (
          <FlashList
            data={stores.filter(({ name }) => name.toLowerCase().includes(wanted))}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => option(item)}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={option(undefined)}
            ListEmptyComponent={
              <EmptyNote
                icon="storefront-outline"
                title="No store found"
                hint="Only stores on your visits are listed."
              />
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}
