export { ReviewScreen as default } from '@/domains/review/ReviewScreen';
