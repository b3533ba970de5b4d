import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';
import { overBudget } from './budget';

interface Stored {
  blob: Blob;
  savedAt: number;
}

const store = createStore('pictures', 'pictures');
const objectUrls = new Map<string, string>();

function urlFor(key: string, blob: Blob): string {
  if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
  return objectUrls.get(key)!;
}

export async function findPicture(key: string): Promise<string | undefined> {
  const stored = await get<Stored>(key, store);
  return stored && urlFor(key, stored.blob);
}

export async function keepPicture(key: string, bytes: ArrayBuffer, type: string): Promise<string> {
  const blob = new Blob([bytes], { type });
  // With no room to keep it, the picture can still be shown.
  await set(key, { blob, savedAt: Date.now() } satisfies Stored, store).catch(console.warn);
  return urlFor(key, blob);
}

export async function trimPictures(): Promise<void> {
  const pictures = (await entries<string, Stored>(store)).map(([key, { blob, savedAt }]) => ({
    key,
    savedAt,
    bytes: blob.size,
  }));
  await delMany(
    overBudget(pictures).map(({ key }) => key),
    store,
  );
}

export async function erasePictures(): Promise<void> {
  objectUrls.forEach((url) => URL.revokeObjectURL(url));
  objectUrls.clear();
  await clear(store);
}
