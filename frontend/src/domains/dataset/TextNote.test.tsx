import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '@/testing/render';
import { disk, nativeUpload } from '../outbox/testing/fakeFileSystem';
import { TextNote } from './TextNote';

jest.mock('expo-file-system', () => jest.requireActual('../outbox/testing/fakeFileSystem'));
jest.mock('expo-router', () => ({}));
jest.mock('@/domains/camera', () => ({ SaveStatus: () => null, useCaptureSaver: () => ({}) }));
jest.mock('@/services/device/pickPicture', () => ({
  pickPicture: async () => ({ uri: 'cache/label.jpg' }),
}));

afterEach(() => jest.useRealTimers());

it('a reading that stands still never holds up saving, and is given up with its copy', async () => {
  jest.useFakeTimers();
  disk.set('cache/label.jpg', 'a label');
  nativeUpload.mockImplementation(
    (_content, _url, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const subject = { title: 'Oat Rings', subtitle: 'New packs', purpose: {} };
  renderSignedIn(<TextNote subject={subject} onSaved={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'New 500 g pack');
  fireEvent.press(screen.getByRole('button', { name: 'Read text from an image' }));

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByRole('button', { name: 'Read text from an image' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Save note' })).toBeEnabled();

  await act(() => jest.advanceTimersByTimeAsync(90_000));
  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('New 500 g pack');
  expect(disk.size).toBe(0);
});
