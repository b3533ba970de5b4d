import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, from which a picture can be saved to photos or files, or sent on. */
export async function handOver(bytes: ArrayBuffer, mimeType: string, name: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
