import { Accelerometer, DeviceMotion } from 'expo-sensors';
import type { Gravity, WatchGravity } from './motion.types';

const INTERVAL_MS = 50;

// Not `rotation`, whose angles lock up just where a shelf is photographed: with the phone upright.
function followDeviceMotion(onReading: (gravity: Gravity) => void) {
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  return DeviceMotion.addListener(({ accelerationIncludingGravity }) => {
    // Android leaves it out until both of the sensors behind it have reported.
    if (accelerationIncludingGravity) onReading(accelerationIncludingGravity);
  });
}

/** For Android phones with no gyroscope. Their accelerometer tells which way is up, in g. */
function followAccelerometer(onReading: (gravity: Gravity) => void) {
  const down = -DeviceMotion.Gravity;
  Accelerometer.setUpdateInterval(INTERVAL_MS);
  return Accelerometer.addListener(({ x, y, z }) =>
    onReading({ x: down * x, y: down * y, z: down * z }),
  );
}

export const watchGravity: WatchGravity = (onReading) => {
  const watching = DeviceMotion.isAvailableAsync().then((available) =>
    available ? followDeviceMotion(onReading) : followAccelerometer(onReading),
  );
  return () => void watching.then((subscription) => subscription.remove());
};
