import type { Still } from '@/services/device/viewfinder.types';
import { SharedCamera } from './sharedCamera';

const EXPOSURE_MS = 800;

/** Like iOS, it throws when a capture overlaps another. */
function slowCamera(failing: number[] = []) {
  let busy = false;
  let taken = 0;
  return new SharedCamera(async () => {
    if (busy) throw new Error('Overlapping captures.');
    busy = true;
    const number = ++taken;
    await new Promise((resolve) => setTimeout(resolve, EXPOSURE_MS));
    busy = false;
    if (failing.includes(number)) throw new Error('Capture failed.');
    return { number } as unknown as Still;
  });
}

async function pressDuringSample(camera: SharedCamera, afterMs: number, between = () => {}) {
  const sample = camera.sample().catch(() => 'failed');
  await jest.advanceTimersByTimeAsync(afterMs);
  between();
  const photo = camera.shoot();
  await jest.advanceTimersByTimeAsync(2 * EXPOSURE_MS);
  return { sample: await sample, photo: await photo };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hands a sample that has just begun to the shutter, which so waits for nothing', async () => {
  expect(await pressDuringSample(slowCamera(), 200)).toEqual({
    sample: null,
    photo: { number: 1 },
  });
});

it('takes a new photo after a sample that is too old to show what the user saw', async () => {
  expect(await pressDuringSample(slowCamera(), 700)).toEqual({
    sample: { number: 1 },
    photo: { number: 2 },
  });
});

it('takes a new photo after a change of lens', async () => {
  const camera = slowCamera();
  const { photo } = await pressDuringSample(camera, 200, () => camera.viewChanged());
  expect(photo).toEqual({ number: 2 });
});

it('does not lose a press to a sample that fails', async () => {
  expect((await pressDuringSample(slowCamera([1]), 200)).photo).toEqual({ number: 2 });
});

it('takes no sample while the shutter has the camera', async () => {
  const camera = slowCamera();
  const photo = camera.shoot();
  expect(await camera.sample()).toBeNull();
  await jest.advanceTimersByTimeAsync(EXPOSURE_MS);
  expect(await photo).toEqual({ number: 1 });
});
