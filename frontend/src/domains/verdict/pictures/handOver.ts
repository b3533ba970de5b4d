import { shareAsync } from 'expo-sharing';
import { pictureFile } from '@/services/pictures/store';

/** Opens the share sheet, from which a picture can be saved to photos or files, or sent on. */
export async function handOver(bytes: ArrayBuffer, mimeType: string, name: string): Promise<void> {
  const file = pictureFile(name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
