import { useQuery } from '@tanstack/react-query';
import { Switch } from 'react-native';
import { Choice, ChoiceRow, ListRow, Panel, Rule } from '@/components/ui';
import { hasBiometrics } from '@/services/device/biometrics';
import { useLook } from '@/theme';
import { AUTO_LOCK_CHOICES, useLockPreferences } from '../lock';

export function LockSettings() {
  const { colors } = useLook();
  const { biometrics, autoLockMinutes } = useLockPreferences();
  const { data: enrolled } = useQuery({
    queryKey: ['biometrics'],
    queryFn: hasBiometrics,
    networkMode: 'always',
    staleTime: 0,
  });

  return (
    <Panel>
      <ListRow
        title="Face or fingerprint"
        detail={
          enrolled === false
            ? 'None is set up on this device, so the password unlocks the app.'
            : 'When off, the password unlocks the app.'
        }
        trailing={
          <Switch
            aria-label="Unlock with face or fingerprint"
            value={biometrics && !!enrolled}
            disabled={!enrolled}
            trackColor={{ true: colors.accentFill, false: colors.outline }}
            thumbColor={colors.onFill}
            onValueChange={(biometrics) => void useLockPreferences.setState({ biometrics })}
          />
        }
      />
      <Rule />
      <ListRow title="Auto-lock" detail="Lock after this long in the background." />
      <ChoiceRow label="Auto-lock">
        {AUTO_LOCK_CHOICES.map((minutes) => (
          <Choice
            key={minutes}
            label={`${minutes} min`}
            selected={minutes === autoLockMinutes}
            onPress={() => useLockPreferences.setState({ autoLockMinutes: minutes })}
          />
        ))}
      </ChoiceRow>
    </Panel>
  );
}
