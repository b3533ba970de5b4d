import { FixTracker } from './fixTracker';

const fix = (accuracyM: number | null, lat = 1) => ({
  lat,
  lng: 2,
  accuracyM,
  mockedLocation: false,
});

let tracker: FixTracker;
beforeEach(() => {
  jest.useFakeTimers();
  tracker = new FixTracker();
});
afterEach(() => jest.useRealTimers());

it('answers at once with a fix of 100 m or better', async () => {
  tracker.add(fix(100));
  expect(await tracker.settle()).toEqual(fix(100));
});

it('waits ten seconds on a poor fix, then records the best one', async () => {
  tracker.add(fix(400));
  const settled = jest.fn();
  void tracker.settle().then(settled);
  for (const accuracy of [150, null, 300]) tracker.add(fix(accuracy));
  await jest.advanceTimersByTimeAsync(9_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith(fix(150));
});

it('stops waiting as soon as a good fix comes', async () => {
  tracker.add(fix(400));
  const settling = tracker.settle();
  tracker.add(fix(20));
  expect(await settling).toEqual(fix(20));
});

it('has nothing to record when no fix comes', async () => {
  const settling = tracker.settle();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await settling).toBeUndefined();
});

it('prefers where the phone is to a more exact place where it was', () => {
  tracker.add(fix(5, 1));
  jest.advanceTimersByTime(60_000);
  tracker.add(fix(80, 2));
  expect(tracker.best()).toEqual(fix(80, 2));
});
