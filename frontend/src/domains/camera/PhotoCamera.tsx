import { QUALITY_FLAG_LABELS } from '@shelf-audit/core';
import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { notify, type GlyphName } from '@/components/ui';
import { RoundButton, Shutter } from './components/buttons';
import { CameraFrame } from './components/CameraFrame';
import { Hint } from './components/Hint';
import { TiltBubble, TiltHint } from './components/TiltBubble';
import { TiltQuestion } from './components/TiltQuestion';
import type { FrameFault } from './guidance/frameQuality';
import { isLevel, type Tilt } from './guidance/tilt';
import { useFrameWarnings } from './guidance/useFrameWarnings';
import { useTilt } from './guidance/useTilt';
import { FAULT_ADVICE } from './guidance/warnings';
import { CAMERA_COLORS } from './look';
import type { Subject } from './saving/subject';
import { useCaptureSaver } from './saving/useCaptureSaver';
import { SharedCamera } from './shooting/sharedCamera';
import { takePhoto } from './shooting/takePhoto';
import { useViewfinder } from './shooting/useViewfinder';

const FAULT_ICONS: Record<FrameFault, GlyphName> = {
  low_light: 'moon',
  glare: 'sunny',
  blur: 'aperture',
};

/** Pointed this far up or down, the phone has no clear portrait or landscape. */
const FLAT_DEG = 60;
const turnsOf = (tilt: Tilt | null) =>
  tilt && Math.abs(tilt.pitchDeg) < FLAT_DEG ? tilt.quarterTurns : 0;
const stanceOf = (tilt: Tilt | null) => (!tilt ? 'plain' : isLevel(tilt) ? 'level' : 'tilted');

interface Props {
  subject: Subject;
  /** A shelf must be photographed level. A product may be from any angle. */
  of: 'shelf' | 'product';
  onSaved(captureId: string): void;
  onChoosePicture?(): void;
}

export function PhotoCamera({ subject, of, onSaved, onChoosePicture }: Props) {
  const mustBeLevel = of === 'shelf';
  const viewfinder = useViewfinder('picture');
  const [camera] = useState(() => new SharedCamera(() => viewfinder.mount.camera.grab()));
  const [shooting, setShooting] = useState(false);
  const [asking, setAsking] = useState(false);
  // State is a render behind, which a double tap can get in before.
  const pressed = useRef(false);

  const saver = useCaptureSaver({ subject, unsaved: shooting, onSaved });
  const busy = shooting || saver.held !== undefined;
  const warnings = useFrameWarnings(camera, viewfinder.ready && !busy);
  const tilt = useTilt({ haptic: mustBeLevel && viewfinder.ready && !busy });
  const stance = useStore(tilt, (now) => (mustBeLevel ? stanceOf(now) : 'plain'));
  const quarterTurns = useStore(tilt, turnsOf);

  useEffect(() => camera.viewChanged(), [camera, viewfinder.zoom, viewfinder.torch]);

  async function shoot() {
    if (pressed.current) return;
    pressed.current = true;
    setAsking(false);
    setShooting(true);
    try {
      saver.save(await takePhoto(camera, { tilt: tilt.getState(), mustBeLevel, warnings }));
      // Only now, as the vibration would shake the exposure.
      impactAsync(ImpactFeedbackStyle.Medium).catch(noop);
    } catch (error) {
      notify.failure("The photo wasn't taken", error);
    } finally {
      pressed.current = false;
      setShooting(false);
    }
  }

  return (
    <CameraFrame
      subject={subject}
      viewfinder={viewfinder}
      saver={saver}
      capturing={shooting}
      frozenUri={saver.held?.draft.uri}
      quarterTurns={quarterTurns}
      guides={{
        top: warnings.map((fault) => (
          <Hint
            key={fault}
            urgent
            icon={FAULT_ICONS[fault]}
            color={CAMERA_COLORS.warn}
            title={QUALITY_FLAG_LABELS[fault]}
            advice={FAULT_ADVICE[fault]}
          />
        )),
        centre: mustBeLevel && <TiltBubble store={tilt} />,
        bottom: mustBeLevel ? (
          <TiltHint store={tilt} />
        ) : (
          <Hint icon="scan-outline" title="Fill the frame with the front of the pack" />
        ),
      }}
      aside={
        onChoosePicture && (
          <RoundButton
            icon="images-outline"
            label="Choose a picture"
            disabled={busy}
            onPress={onChoosePicture}
          />
        )
      }
      shutter={
        <Shutter
          label="Take photo"
          look={stance}
          disabled={!viewfinder.ready}
          busy={busy}
          onPress={stance === 'tilted' ? () => setAsking(true) : shoot}
        />
      }
      question={
        asking && <TiltQuestion store={tilt} onConfirm={shoot} onCancel={() => setAsking(false)} />
      }
    />
  );
}
