export { CollectScreen as default } from '@/domains/dataset';
