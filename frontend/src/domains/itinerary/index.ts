import { useQuery } from '@tanstack/react-query';
import { visitQuery } from './queries';

/** The server's visit, from the cache when offline. */
export const useVisit = (id: string) => useQuery(visitQuery(id));
