export { queryClient } from './client';
export { keys } from './keys';
export { eraseStoredCache, persistCache } from './persistence';
