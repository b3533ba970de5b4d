import type { Zoom } from '@shelf-audit/core';
import type { Ref } from 'react';
import type { Pixels } from './pixels';

/** A full-size picture in memory, as the viewfinder framed it. */
export interface Still {
  zoom: Zoom;
  longEdgePx: number;
  shrink(longEdgePx: number): Promise<Pixels>;
  /** Writes it as an upright JPEG and returns the temporary file's URI. */
  save(): Promise<string>;
  release(): void;
}

export interface ViewfinderHandle {
  /** Calls must not overlap. */
  grab(): Promise<Still>;
  /** Resolves to a temporary file's URI once it is stopped or has run for `maxSeconds`. */
  record(maxSeconds: number): Promise<string>;
  stopRecording(): void;
}

export interface CameraFeatures {
  /** Width over height of the picture. */
  aspect: number;
  ultraWide: boolean;
  torch: boolean;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  mode: 'picture' | 'video';
  zoom: Zoom;
  torch: boolean;
  onReady(features: CameraFeatures): void;
  onError(): void;
}
