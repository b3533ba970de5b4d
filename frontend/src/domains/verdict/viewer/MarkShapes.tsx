import { PALETTE, type Rect } from '@shelf-audit/core';
import { Path } from 'react-native-svg';
import { flagPath, hatchPath, outlinePath, type MarkKind } from './marks';

/** A photo is the same in both schemes, so what is drawn on it takes the dark scheme's bright inks. */
export const ON_PHOTO = PALETTE.dark;

interface Look {
  color: string;
  dash?: string;
  /** Tells the kinds apart without their colours. */
  pattern?: (rects: Rect[]) => string;
}

export const MARK_LOOKS: Record<MarkKind, Look> = {
  own: { color: ON_PHOTO.good, pattern: flagPath },
  rival: { color: ON_PHOTO.accent },
  unknown: { color: ON_PHOTO.warn, dash: '5 3' },
  uncounted: { color: ON_PHOTO.text, dash: '1.5 3' },
  gap: { color: ON_PHOTO.bad, pattern: (rects) => hatchPath(rects, 'rising') },
  unreadable: {
    color: ON_PHOTO.text,
    dash: '8 4',
    pattern: (rects) => hatchPath(rects, 'falling'),
  },
};

interface OutlineProps {
  rects: Rect[];
  color: string;
  width: number;
  dash?: string;
}

/** A dark edge keeps the line visible on a pack of its own colour. */
export function Outline({ rects, color, width, dash }: OutlineProps) {
  if (rects.length === 0) return null;
  const path = outlinePath(rects);
  return (
    <>
      <Path d={path} fill="none" stroke={ON_PHOTO.scrim} strokeWidth={width + 1.5} />
      <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeDasharray={dash} />
    </>
  );
}

/** All marks of one kind, in points. */
export function MarkShapes({ kind, rects }: { kind: MarkKind; rects: Rect[] }) {
  const { color, dash, pattern } = MARK_LOOKS[kind];
  if (rects.length === 0) return null;
  return (
    <>
      <Outline rects={rects} color={color} width={1.5} dash={dash} />
      {pattern && <Path d={pattern(rects)} fill={color} stroke={color} strokeWidth={1} />}
    </>
  );
}
