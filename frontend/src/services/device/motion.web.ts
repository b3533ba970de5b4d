import type { WatchGravity } from './motion.types';

export const watchGravity: WatchGravity = (onReading) => {
  const listener = ({ accelerationIncludingGravity: up }: DeviceMotionEvent) => {
    // A computer with no sensor sends one event of nulls.
    if (up?.x == null || up.y === null || up.z === null) return;
    // The browser tells which way is up, in the device's axes, however the page is turned.
    const turn = (screen.orientation.angle * Math.PI) / 180;
    const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
    onReading({ x: up.y * sin - up.x * cos, y: -up.x * sin - up.y * cos, z: -up.z });
  };
  window.addEventListener('devicemotion', listener);
  return () => window.removeEventListener('devicemotion', listener);
};
