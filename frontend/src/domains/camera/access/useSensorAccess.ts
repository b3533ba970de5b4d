import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { permissions } from '@/services/device/permissions';
import type { Access, Sensor } from '@/services/device/permissions.types';

export type AccessState =
  | { status: 'checking' | 'granted' }
  | { status: 'asking' | Exclude<Access, 'granted'>; sensor: Sensor };

/** One sensor at a time, as Android drops a prompt that overlaps another. */
async function findAccess(
  sensors: Sensor[],
  onPrompt?: (sensor: Sensor) => void,
): Promise<AccessState> {
  for (const sensor of sensors) {
    let access = await permissions.check(sensor).catch(() => 'denied' as const);
    if (access === 'denied' && onPrompt) {
      onPrompt(sensor);
      access = await permissions.request(sensor).catch(() => 'unavailable' as const);
    }
    if (access !== 'granted') return { status: access, sensor };
  }
  return { status: 'granted' };
}

/** Asks for the sensors on opening, and looks again when the user is back from the settings. */
export function useSensorAccess(sensors: Sensor[]): [AccessState, askAgain: () => void] {
  const [state, setState] = useState<AccessState>({ status: 'checking' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let blocked = false;
    const show = (found: AccessState) => {
      blocked = found.status === 'denied' || found.status === 'unavailable';
      setState(found);
    };
    void findAccess(sensors, (sensor) => show({ status: 'asking', sensor })).then(show);
    // Without prompting: on Android a prompt itself counts as leaving and coming back.
    const wakeUps = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && blocked) void findAccess(sensors).then(show);
    });
    return () => wakeUps.remove();
  }, [sensors, attempt]);

  return [state, () => setAttempt(attempt + 1)];
}
