import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { currentAccount } from '../account';
import { http, unreachable } from '../api';
import { keys } from '../cache';
import { findPicture, keepPicture } from './store';

export { erasePictures, trimPictures } from './store';

async function loadPicture(path: string): Promise<string> {
  const key = `${currentAccount()?.user.id} ${path}`;
  const kept = await findPicture(key);
  if (kept) return kept;

  const reply = await http.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    timeout: 120_000,
  });
  const contentType = String(reply.headers['content-type']);
  if (!contentType.startsWith('image/')) throw unreachable(reply.status);
  return keepPicture(key, reply.data, contentType);
}

/** A picture is kept by its path, so a path must change when its picture does. */
export const pictureQuery = (path: string | null) =>
  queryOptions({
    queryKey: keys.picture(path),
    queryFn: path ? () => loadPicture(path) : skipToken,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 60_000,
  });

/** A local URI for a picture on the server. Once seen, it also opens offline. */
export function useProtectedImage(path: string | null | undefined): {
  uri: string | undefined;
  error: Error | null;
  retry: () => void;
} {
  const { data, error, refetch } = useQuery(pictureQuery(path ?? null));
  return { uri: data, error, retry: () => void refetch() };
}
