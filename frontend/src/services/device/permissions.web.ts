import type { Access, Sensor, SensorPermissions } from './permissions.types';

async function isGranted(sensor: Sensor): Promise<boolean> {
  const name = sensor === 'location' ? 'geolocation' : sensor;
  return (await navigator.permissions.query({ name })).state === 'granted';
}

async function isPresent(sensor: Sensor): Promise<boolean> {
  // Browsers give no sensors to a plain-HTTP address other than localhost.
  if (!window.isSecureContext) return false;
  if (sensor === 'location') return true;
  const kind = sensor === 'camera' ? 'videoinput' : 'audioinput';
  return (await navigator.mediaDevices.enumerateDevices()).some((device) => device.kind === kind);
}

const requestLocation = () =>
  new Promise<Access>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: 1000 },
    ),
  );

async function requestMedia(wanted: MediaStreamConstraints): Promise<Access> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(wanted);
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    return (error as DOMException).name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

async function check(sensor: Sensor): Promise<Access> {
  if (!(await isPresent(sensor))) return 'unavailable';
  return (await isGranted(sensor)) ? 'granted' : 'denied';
}

export const permissions: SensorPermissions = {
  check,
  async request(sensor) {
    const access = await check(sensor);
    if (access !== 'denied') return access;
    if (sensor === 'location') return requestLocation();
    return requestMedia(sensor === 'camera' ? { video: true } : { audio: true });
  },
  openSettings: null,
};
