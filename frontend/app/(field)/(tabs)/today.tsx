export { TodayScreen as default } from '@/domains/itinerary/TodayScreen';
