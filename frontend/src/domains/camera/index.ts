export { CameraGate } from './access/CameraGate';
export { SensorGate } from './access/SensorGate';
export { CameraScreen } from './CameraScreen';
export { PhotoCamera } from './PhotoCamera';
export { SaveStatus } from './saving/SaveStatus';
export { SHORTEST_RECORDING_MS, type Subject } from './saving/subject';
export { useCaptureSaver } from './saving/useCaptureSaver';
export { useInView } from './useInView';
export { VideoCamera } from './VideoCamera';
