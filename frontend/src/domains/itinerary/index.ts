export { useLooseEnds, useVisit } from './hooks';
export { dayQuery, unsettledQuery, visitQuery } from './queries';
