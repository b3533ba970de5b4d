import { useEffect, type RefObject } from 'react';
import type { WheelZoom } from './useWheel';

/** Wheel travel that doubles the zoom. A trackpad's pinch is a much finer wheel, with Ctrl held. */
const TRAVEL = { wheel: 300, pinch: 70 };

export function useWheel(frame: RefObject<HTMLElement | null>, onZoom: WheelZoom): void {
  useEffect(() => {
    const element = frame.current;
    if (!element) return;
    const zoom = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const travel = event.ctrlKey ? TRAVEL.pinch : TRAVEL.wheel;
      onZoom(2 ** (-event.deltaY / travel), { x: event.clientX - left, y: event.clientY - top });
    };
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [frame, onZoom]);
}
