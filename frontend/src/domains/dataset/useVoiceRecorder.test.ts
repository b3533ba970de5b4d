import { act, renderHook } from '@testing-library/react-native';
import { useVoiceRecorder } from './useVoiceRecorder';

let mockInView = true;
const mockSaver = { save: jest.fn() };
const mockRecorder = {
  uri: 'cache/note.m4a',
  startedAt: 0,
  prepareToRecordAsync: async () => {},
  record: jest.fn(() => void (mockRecorder.startedAt = Date.now())),
  stop: jest.fn(async () => {}),
  getStatus: () => ({ durationMillis: Date.now() - mockRecorder.startedAt }),
};

jest.mock('@/domains/camera', () => ({
  SHORTEST_RECORDING_MS: 1000,
  useCaptureSaver: () => mockSaver,
  useInView: () => mockInView,
}));
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  setAudioModeAsync: async () => {},
  useAudioRecorder: () => mockRecorder,
}));

const subject = { title: 'Oat Rings', subtitle: 'New packs', purpose: {} };

beforeEach(() => {
  jest.clearAllMocks().useFakeTimers();
  mockInView = true;
});
afterEach(() => jest.useRealTimers());

it('records once for a double tap, and stops and saves by itself at 60 s', async () => {
  const { result } = renderHook(() => useVoiceRecorder(subject, jest.fn()));
  await act(() => Promise.all([result.current.toggle(), result.current.toggle()]));
  await act(() => result.current.toggle());
  expect(mockRecorder.stop).not.toHaveBeenCalled();
  expect(mockRecorder.record).toHaveBeenCalledTimes(1);

  await act(() => jest.advanceTimersByTimeAsync(59_000));
  expect(result.current).toMatchObject({ recording: true, seconds: 59 });
  await act(() => jest.advanceTimersByTimeAsync(800));
  expect(result.current.recording).toBe(false);
  expect(mockSaver.save.mock.calls).toMatchObject([[{ kind: 'voice', uri: 'cache/note.m4a' }]]);
});

it('saves on leaving the foreground, where no timer runs', async () => {
  const { result, rerender } = renderHook(() => useVoiceRecorder(subject, jest.fn()));
  await act(() => result.current.toggle());
  await act(() => jest.advanceTimersByTimeAsync(5000));
  mockInView = false;
  await act(async () => rerender({}));
  expect(mockSaver.save).toHaveBeenCalledTimes(1);
});

it('can still be stopped after iOS has ended the recording and reset its count', async () => {
  const { result } = renderHook(() => useVoiceRecorder(subject, jest.fn()));
  await act(() => result.current.toggle());
  await act(() => jest.advanceTimersByTimeAsync(5000));
  mockRecorder.startedAt = Date.now();
  await act(() => result.current.toggle());
  expect(mockSaver.save).toHaveBeenCalledTimes(1);
});
