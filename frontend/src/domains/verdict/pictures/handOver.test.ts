import { shareAsync } from 'expo-sharing';
import { disk } from '@/domains/outbox/testing/fakeFileSystem';
import { erasePictures } from '@/services/pictures';
import { handOver } from './handOver';

jest.mock('expo-file-system', () => jest.requireActual('@/domains/outbox/testing/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it("the copy made for the share sheet leaves the phone with the user's other pictures", async () => {
  await handOver(new TextEncoder().encode('a shelf').buffer, 'image/jpeg', 'shelf.jpg');
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect([uri.split('/').at(-1), disk.get(uri)]).toEqual(['shelf.jpg', 'a shelf']);
  await erasePictures();
  expect(disk.size).toBe(0);
});
