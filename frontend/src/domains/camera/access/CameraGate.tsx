import type { ReactNode } from 'react';
import type { Sensor } from '@/services/device/permissions.types';
import { CameraBackdrop } from '../components/CameraFrame';
import type { Subject } from '../saving/subject';
import { SensorGate } from './SensorGate';

const SENSORS: Sensor[] = ['camera', 'location'];

export function CameraGate(props: {
  subject: Subject;
  alternative?: ReactNode;
  children: ReactNode;
}) {
  return <SensorGate sensors={SENSORS} checking={<CameraBackdrop />} {...props} />;
}
