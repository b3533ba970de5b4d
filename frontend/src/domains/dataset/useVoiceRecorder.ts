import { LIMITS } from '@shelf-audit/core';
import { noop } from 'es-toolkit';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { notify } from '@/components/ui';
import { SHORTEST_RECORDING_MS, useCaptureSaver, useInView, type Subject } from '@/domains/camera';

const TICK_MS = 200;

/** Records until it is stopped, goes out of view or reaches the limit, then saves the note. */
export function useVoiceRecorder(subject: Subject, onSaved: () => void) {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const [capturedAt, setCapturedAt] = useState<string>();
  const [seconds, setSeconds] = useState(0);
  const inView = useInView();
  const switching = useRef(false);
  const recording = capturedAt !== undefined;
  const saver = useCaptureSaver({ subject, unsaved: recording, onSaved });

  async function start() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    setSeconds(0);
    setCapturedAt(new Date().toISOString());
  }

  async function stopAndSave() {
    await recorder.stop();
    if (!recorder.uri) throw new Error('The microphone recorded nothing.');
    saver.save({ uri: recorder.uri, kind: 'voice', capturedAt });
    setCapturedAt(undefined);
  }

  async function switchWith(step: () => Promise<void>) {
    if (switching.current) return;
    switching.current = true;
    await step().catch((error: unknown) => {
      setCapturedAt(undefined);
      notify.failure("The voice note wasn't recorded", error);
    });
    switching.current = false;
  }

  async function toggle() {
    if (!capturedAt) await switchWith(start);
    else if (Date.now() - Date.parse(capturedAt) >= SHORTEST_RECORDING_MS)
      await switchWith(stopAndSave);
  }

  // Not left to the timer, which stands still in the background.
  const stop = useEffectEvent(() => void switchWith(stopAndSave));
  useEffect(() => {
    if (recording && !inView) stop();
  }, [recording, inView]);

  // By the recorder's own count, which stands still during a call.
  const tick = useEffectEvent(() => {
    const recordedMs = recorder.getStatus().durationMillis;
    setSeconds(Math.min(Math.round(recordedMs / 1000), LIMITS.voiceSeconds));
    if (recordedMs + TICK_MS >= LIMITS.voiceSeconds * 1000) void switchWith(stopAndSave);
  });
  useEffect(() => {
    if (!capturedAt) return;
    const timer = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [capturedAt]);

  // A browser keeps the microphone on otherwise. On a phone the recorder is already gone, and throws.
  useEffect(() => () => void (async () => recorder.stop())().catch(noop), [recorder]);

  return { recording, seconds, toggle, saver };
}
