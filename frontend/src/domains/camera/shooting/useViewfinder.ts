import type { Zoom } from '@shelf-audit/core';
import { useState } from 'react';
import type { CameraFeatures, ViewfinderHandle } from '@/services/device/viewfinder.types';
import { useInView } from '../useInView';

/** Holds the mounted viewfinder for code that runs outside a render. */
class Mount {
  private handle: ViewfinderHandle | null = null;

  attach(handle: ViewfinderHandle | null): void {
    this.handle = handle;
  }

  get camera(): ViewfinderHandle {
    if (!this.handle) throw new Error('The camera is closed.');
    return this.handle;
  }
}

export function useViewfinder(mode: 'picture' | 'video') {
  const [mount] = useState(() => new Mount());
  const [features, setFeatures] = useState<CameraFeatures>();
  const [broken, setBroken] = useState(false);
  const [zoom, setZoom] = useState<Zoom>(1);
  const [torch, setTorch] = useState(false);
  const inView = useInView();

  const zooms: Zoom[] = [1];
  if (features?.ultraWide) zooms.unshift(0.5);
  // 2x is a crop of the picture, which a recording does not go through.
  if (mode === 'picture') zooms.push(2);

  return {
    mode,
    mount,
    features,
    setFeatures,
    /** The preview is running and can be seen. */
    ready: features !== undefined && !broken && inView,
    inView,
    broken,
    fail: () => setBroken(true),
    reopen: () => setBroken(false),
    zooms,
    zoom,
    setZoom,
    torch: torch && inView,
    toggleTorch: () => setTorch(!torch),
  };
}

export type ViewfinderState = ReturnType<typeof useViewfinder>;
