export { WorklistScreen as default } from '@/domains/dataset';
