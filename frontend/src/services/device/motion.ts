import { DeviceMotion } from 'expo-sensors';
import type { WatchGravity } from './motion.types';

const INTERVAL_MS = 50;

// Not `rotation`, whose angles lock up just where a shelf is photographed: with the phone upright.
export const watchGravity: WatchGravity = (onReading) => {
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ accelerationIncludingGravity }) => {
    // Android leaves it out until both of the sensors behind it have reported.
    if (accelerationIncludingGravity) onReading(accelerationIncludingGravity);
  });
  return () => subscription.remove();
};
