import { act, renderHook } from '@testing-library/react-native';
import { useVoiceRecorder } from './useVoiceRecorder';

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
  useInView: () => true,
}));
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  setAudioModeAsync: async () => {},
  useAudioRecorder: () => mockRecorder,
}));

it('records once for a double tap, and stops and saves by itself at 60 s', async () => {
  jest.useFakeTimers();
  const subject = { title: 'Oat Rings', subtitle: 'New packs', purpose: {} };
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
  jest.useRealTimers();
});
