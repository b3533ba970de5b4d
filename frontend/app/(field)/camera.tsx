export { CameraScreen as default } from '@/domains/camera';
