import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { overBudget } from './budget';

const folder = () => new Directory(Paths.cache, 'pictures');

/** A place among the pictures, which are trimmed to their budget and erased at sign-out. */
export function pictureFile(name: string): File {
  folder().create({ idempotent: true, intermediates: true });
  return new File(folder(), name);
}

const fileFor = async (key: string) =>
  pictureFile(`${await digestStringAsync(CryptoDigestAlgorithm.SHA256, key)}.jpg`);

export async function findPicture(key: string): Promise<string | undefined> {
  const file = await fileFor(key);
  return file.exists ? file.uri : undefined;
}

export async function keepPicture(
  key: string,
  bytes: ArrayBuffer,
  _contentType: string,
): Promise<string> {
  const file = await fileFor(key);
  // Moved into place whole, so that a kill mid-write leaves no half picture to be found.
  const draft = new File(`${file.uri}.part`);
  draft.write(new Uint8Array(bytes));
  if (file.exists) file.delete();
  await draft.move(file);
  return file.uri;
}

export async function trimPictures(): Promise<void> {
  if (!folder().exists) return;
  const pictures = folder()
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => ({ file, bytes: file.size, savedAt: file.modificationTime ?? 0 }));
  for (const { file } of overBudget(pictures)) file.delete();
}

export async function erasePictures(): Promise<void> {
  if (folder().exists) folder().delete();
}
