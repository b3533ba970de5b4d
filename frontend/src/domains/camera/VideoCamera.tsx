import { LIMITS } from '@shelf-audit/core';
import { useEffect, useRef, useState } from 'react';
import { notify } from '@/components/ui';
import { Shutter } from './components/buttons';
import { CameraFrame } from './components/CameraFrame';
import { Hint } from './components/Hint';
import { CAMERA_COLORS } from './look';
import { SHORTEST_RECORDING_MS, type Subject } from './saving/subject';
import { useCaptureSaver } from './saving/useCaptureSaver';
import { useViewfinder } from './shooting/useViewfinder';

function RecordingClock() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const startedAt = Date.now();
    const timer = setInterval(() => setSeconds(Math.floor((Date.now() - startedAt) / 1000)), 250);
    return () => clearInterval(timer);
  }, []);
  return (
    <Hint
      icon="radio-button-on"
      color={CAMERA_COLORS.warn}
      title="Recording"
      advice={`${Math.min(seconds, LIMITS.videoSeconds)} of ${LIMITS.videoSeconds} s`}
    />
  );
}

export function VideoCamera({
  subject,
  onSaved,
}: {
  subject: Subject;
  onSaved(captureId: string): void;
}) {
  const viewfinder = useViewfinder('video');
  const [recording, setRecording] = useState(false);
  const startedAt = useRef<number>(undefined);
  const saver = useCaptureSaver({ subject, unsaved: recording, onSaved });

  async function record() {
    if (startedAt.current) return;
    startedAt.current = Date.now();
    setRecording(true);
    const capturedAt = new Date().toISOString();
    try {
      const uri = await viewfinder.mount.camera.record(LIMITS.videoSeconds);
      saver.save({ uri, kind: 'video', zoom: viewfinder.zoom, capturedAt });
    } catch (error) {
      notify.failure("The video wasn't recorded", error);
    } finally {
      startedAt.current = undefined;
      setRecording(false);
    }
  }

  const { mount, inView } = viewfinder;
  function stop() {
    if (Date.now() - (startedAt.current ?? 0) >= SHORTEST_RECORDING_MS)
      mount.camera.stopRecording();
  }

  useEffect(() => {
    if (recording && !inView) mount.camera.stopRecording();
  }, [mount, recording, inView]);

  return (
    <CameraFrame
      subject={subject}
      viewfinder={viewfinder}
      saver={saver}
      capturing={recording}
      guides={{
        top: recording && <RecordingClock />,
        bottom: (
          <Hint
            icon="swap-horizontal"
            title="Move slowly along the shelf"
            advice={recording ? undefined : `Up to ${LIMITS.videoSeconds} s`}
          />
        ),
      }}
      shutter={
        <Shutter
          label={recording ? 'Stop recording' : 'Start recording'}
          look={recording ? 'stop' : 'record'}
          disabled={!viewfinder.ready}
          busy={saver.held !== undefined}
          onPress={recording ? stop : record}
        />
      }
    />
  );
}
