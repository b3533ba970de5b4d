export { CameraGate } from './access/CameraGate';
export { SensorGate } from './access/SensorGate';
export { CameraScreen } from './CameraScreen';
export { PhotoCamera } from './PhotoCamera';
export { SaveStatus } from './saving/SaveStatus';
export type { Subject } from './saving/subject';
export { useCaptureSaver } from './saving/useCaptureSaver';
export { VideoCamera } from './VideoCamera';
