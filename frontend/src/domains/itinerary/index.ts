export { useRetakesDue, useVisit } from './hooks';
export { dayQuery, rejectedQuery, visitQuery } from './queries';
