export { VisitScreen as default } from '@/domains/itinerary/VisitScreen';
