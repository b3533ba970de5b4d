import { LIMITS } from '@shelf-audit/core';
import { useEffect, useRef, useState } from 'react';
import { notify } from '@/components/ui';
import { Shutter } from './components/buttons';
import { CameraFrame } from './components/CameraFrame';
import { Hint } from './components/Hint';
import { CAMERA_COLORS } from './look';
import type { Subject } from './saving/subject';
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
  const pressed = useRef(false);
  const saver = useCaptureSaver({ subject, unsaved: recording, onSaved });

  async function record() {
    if (pressed.current) return;
    pressed.current = true;
    setRecording(true);
    const capturedAt = new Date().toISOString();
    try {
      const uri = await viewfinder.mount.camera.record(LIMITS.videoSeconds);
      saver.save({ uri, kind: 'video', zoom: viewfinder.zoom, capturedAt });
    } catch (error) {
      notify.failure("The video wasn't recorded", error);
    } finally {
      pressed.current = false;
      setRecording(false);
    }
  }

  return (
    <CameraFrame
      subject={subject}
      viewfinder={viewfinder}
      saver={saver}
      busy={recording || saver.held !== undefined}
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
          onPress={recording ? () => viewfinder.mount.camera.stopRecording() : record}
        />
      }
    />
  );
}
