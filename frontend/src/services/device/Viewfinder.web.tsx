import type { Zoom } from '@shelf-audit/core';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { framedPart, magnification, sizeWithLongEdge } from './lenses';
import type { Still, ViewfinderProps } from './viewfinder.types';

const JPEG_QUALITY = 0.95;
const WANTED: Record<ViewfinderProps['mode'], MediaTrackConstraints> = {
  picture: { width: { ideal: 4096 }, height: { ideal: 4096 }, resizeMode: 'none' } as object,
  video: { width: { ideal: 1280 }, height: { ideal: 720 } },
};

function stillOf(bitmap: ImageBitmap, zoom: Zoom): Still {
  const part = framedPart(bitmap, zoom);
  const draw = ({ width, height }: { width: number; height: number }) => {
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    const { originX, originY } = part;
    context.drawImage(bitmap, originX, originY, part.width, part.height, 0, 0, width, height);
    return context;
  };
  return {
    zoom,
    longEdgePx: Math.max(bitmap.width, bitmap.height),
    async shrink(longEdgePx) {
      const size = sizeWithLongEdge(part, longEdgePx);
      return draw(size).getImageData(0, 0, size.width, size.height);
    },
    save: async () =>
      URL.createObjectURL(
        await draw(bitmap).canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
      ),
    release: () => bitmap.close(),
  };
}

function recordWith(recorder: MediaRecorder, maxSeconds: number): Promise<string> {
  return new Promise((resolve, reject) => {
    const limit = setTimeout(() => recorder.stop(), maxSeconds * 1000);
    recorder.onstop = () => clearTimeout(limit);
    recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
    recorder.onerror = () => reject(new Error('The camera stopped recording.'));
    recorder.start();
  });
}

/** expo-camera's web view asks for a small picture and cannot record, so this uses the browser's own. */
export function Viewfinder({ ref, mode, zoom, onReady, onError }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let closed = false;
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', ...WANTED[mode] } })
      .then((stream) => {
        if (!closed) video.current!.srcObject = stream;
        stream.getVideoTracks()[0]!.onended = () => fail();
        return stream.getTracks();
      })
      .catch(() => {
        if (!closed) fail();
        return [];
      });
    return () => {
      closed = true;
      void opening.then((tracks) => tracks.forEach((track) => track.stop()));
    };
  }, [mode]);

  useImperativeHandle(ref, () => ({
    grab: async () => stillOf(await createImageBitmap(video.current!), zoom),
    record(maxSeconds) {
      recorder.current = new MediaRecorder(video.current!.srcObject as MediaStream);
      return recordWith(recorder.current, maxSeconds);
    },
    stopRecording: () => recorder.current?.stop(),
  }));

  function describeCamera() {
    const { videoWidth, videoHeight, readyState, HAVE_CURRENT_DATA } = video.current!;
    // Chromium plays two black pixels for a camera that has failed.
    if (videoWidth <= 2) onError();
    else if (readyState >= HAVE_CURRENT_DATA)
      onReady({ aspect: videoWidth / videoHeight, ultraWide: false, torch: false });
  }

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-label="Camera preview"
      onLoadedData={describeCamera}
      onResize={describeCamera}
      style={{ width: '100%', height: '100%', transform: `scale(${magnification(zoom)})` }}
    />
  );
}
