import type { FrameFault } from './frameQuality';

/** In the order in which to mend them. */
const FAULTS: FrameFault[] = ['low_light', 'glare', 'blur'];

export const FAULT_ADVICE: Record<FrameFault, string> = {
  low_light: 'Add light, and hold still',
  glare: 'Step aside from the reflection',
  blur: 'Hold still, or wipe the lens',
};

/** Samples in a row that it takes to raise a warning, and to clear it. */
const TO_RAISE = 2;
const TO_CLEAR = 2;

/** Returns a function that takes each sample's faults and answers the warnings to show. */
export function steadyWarnings(): (faults: FrameFault[]) => FrameFault[] {
  const states = FAULTS.map((fault) => ({ fault, shown: false, contrary: 0 }));
  return (faults) => {
    for (const state of states) {
      state.contrary = faults.includes(state.fault) === state.shown ? 0 : state.contrary + 1;
      if (state.contrary >= (state.shown ? TO_CLEAR : TO_RAISE)) {
        state.shown = !state.shown;
        state.contrary = 0;
      }
    }
    return states.filter((state) => state.shown).map((state) => state.fault);
  };
}
