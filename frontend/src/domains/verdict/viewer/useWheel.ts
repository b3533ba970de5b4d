import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from './viewport';

export type WheelZoom = (factor: number, pivot: Point) => void;

/** Phones have no wheel: see the web twin. */
export function useWheel(_frame: RefObject<View | null>, _onZoom: WheelZoom): void {}
