import { countOf } from '@shelf-audit/core';
import { useQuery } from '@tanstack/react-query';
import { capitalize, xorBy } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton, Choice, ChoiceRow, OptionRow, QueryView, Sheet } from '@/components/ui';
import { choicesQuery } from '../history';
import type { QueueFilters } from './filters';

interface Props {
  filters: QueueFilters;
  onChange: (changes: Partial<QueueFilters>) => void;
}

type SheetProps = Props & { onClose: () => void };

function DistributorSheet({ filters: { distributors: chosen }, onChange, onClose }: SheetProps) {
  return (
    <Sheet
      visible
      title="Distributors"
      onClose={onClose}
      footer={<ActionButton large label="Show audits" onPress={onClose} />}
    >
      <QueryView query={useQuery(choicesQuery)}>
        {({ distributors }) => (
          <View>
            <OptionRow
              role="checkbox"
              label="All distributors"
              selected={chosen.length === 0}
              onPress={() => onChange({ distributors: [] })}
            />
            {distributors.map((distributor) => (
              <OptionRow
                key={distributor.id}
                role="checkbox"
                label={distributor.name}
                selected={chosen.some(({ id }) => id === distributor.id)}
                onPress={() =>
                  onChange({ distributors: xorBy(chosen, [distributor], ({ id }) => id) })
                }
              />
            ))}
          </View>
        )}
      </QueryView>
    </Sheet>
  );
}

function TerritorySheet({ filters, onChange, onClose }: SheetProps) {
  return (
    <Sheet visible title="Territory" onClose={onClose}>
      <QueryView query={useQuery(choicesQuery)}>
        {({ territories }) => (
          <View>
            {[undefined, ...territories].map((territory) => (
              <OptionRow
                key={territory?.id ?? 'all'}
                label={territory?.name ?? 'All territories'}
                selected={territory?.id === filters.territory?.id}
                onPress={() => {
                  onChange({ territory });
                  onClose();
                }}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Sheet>
  );
}

export function QueueFilterBar(props: Props) {
  const { distributors, territory, verdict } = props.filters;
  const [sheet, setSheet] = useState<'distributors' | 'territory'>();
  const close = () => setSheet(undefined);
  const chosen =
    distributors.length > 1 ? countOf(distributors.length, 'distributor') : distributors[0]?.name;
  return (
    <>
      <ChoiceRow label="Filters">
        <Choice
          role="button"
          label={chosen ?? 'Distributor'}
          aria-label={`Distributor: ${chosen ?? 'all'}`}
          selected={!!chosen}
          onPress={() => setSheet('distributors')}
        />
        <Choice
          role="button"
          label={territory?.name ?? 'Territory'}
          aria-label={`Territory: ${territory?.name ?? 'all'}`}
          selected={!!territory}
          onPress={() => setSheet('territory')}
        />
        {(['pass', 'fail'] as const).map((each) => (
          <Choice
            key={each}
            role="checkbox"
            label={capitalize(each)}
            selected={verdict === each}
            onPress={() => props.onChange({ verdict: verdict === each ? undefined : each })}
          />
        ))}
      </ChoiceRow>
      {sheet === 'distributors' && <DistributorSheet {...props} onClose={close} />}
      {sheet === 'territory' && <TerritorySheet {...props} onClose={close} />}
    </>
  );
}
