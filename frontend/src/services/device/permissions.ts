import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { Access, Sensor, SensorPermissions } from './permissions.types';

type Query = () => Promise<{ granted: boolean }>;

const QUERIES: Record<Sensor, { check: Query; request: Query }> = {
  camera: {
    check: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  location: {
    check: () => Location.getForegroundPermissionsAsync(),
    request: () => Location.requestForegroundPermissionsAsync(),
  },
  microphone: {
    check: () => getRecordingPermissionsAsync(),
    request: () => requestRecordingPermissionsAsync(),
  },
};

async function accessTo(sensor: Sensor, query: Query): Promise<Access> {
  const { granted } = await query();
  if (sensor === 'location' && !(await Location.hasServicesEnabledAsync())) return 'unavailable';
  return granted ? 'granted' : 'denied';
}

export const permissions: SensorPermissions = {
  check: (sensor) => accessTo(sensor, QUERIES[sensor].check),
  request: (sensor) => accessTo(sensor, QUERIES[sensor].request),
  openSettings: () => void Linking.openSettings(),
};
