export type Sensor = 'camera' | 'location' | 'microphone';

/** `unavailable`: the device lacks the sensor, or has it switched off. */
export type Access = 'granted' | 'denied' | 'unavailable';

export interface SensorPermissions {
  /** Never prompts. */
  check(sensor: Sensor): Promise<Access>;
  /** Prompts, if the system still allows that. */
  request(sensor: Sensor): Promise<Access>;
  /** Null in a browser, which has no link to its settings. */
  openSettings: (() => void) | null;
}
