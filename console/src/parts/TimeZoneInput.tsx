import { union } from 'es-toolkit';
import { AutocompleteInput, useRecordContext } from 'react-admin';

export const OWN_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
export const TIME_ZONES = union(Intl.supportedValuesOf('timeZone'), ['UTC', OWN_TIME_ZONE]);

export function TimeZoneInput() {
  // A stored zone may go by another name than the one that this browser lists.
  const stored: string = useRecordContext()?.timeZone ?? OWN_TIME_ZONE;
  return (
    <AutocompleteInput
      source="timeZone"
      translateChoice={false}
      choices={union(TIME_ZONES, [stored])}
    />
  );
}
