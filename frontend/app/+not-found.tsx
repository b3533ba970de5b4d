export { UnknownScreen as default } from '@/domains/shell/UnknownScreen';
