import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { range, sumBy } from 'es-toolkit';
import { aVisit } from '@/testing/fixtures';
import { ApiFailure } from '../api';
import { localDay } from '../dates';
import { eraseStoredCache, keys, persistCache, queryClient } from '.';
import { CACHE_BUDGET } from './persistence';

const TODAY = keys.visits.day(localDay());
let running;

async function launch(userId = 'rep') {
  running?.stop();
  queryClient.clear();
  running = persistCache(queryClient, userId);
  await running.restored;
}

const stored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
const untilStored = (text, present = true) =>
  waitFor(async () => expect(JSON.stringify(await stored()).includes(text)).toBe(present));
const failWith = (kind) =>
  queryClient.prefetchQuery({
    queryKey: TODAY,
    staleTime: 0,
    queryFn: () => Promise.reject(new ApiFailure(kind, 'No.')),
  });

beforeEach(async () => {
  await launch();
  queryClient.setQueryData(TODAY, [aVisit()]);
  await untilStored('Harbour Street');
});
afterEach(() => running.stop());

test('a day outlives a restart, and is then due for a check with the server', async () => {
  await launch();
  expect(queryClient.getQueryState(TODAY)).toMatchObject({ data: [aVisit()], isInvalidated: true });
});

test('a failed refresh keeps what was saved', async () => {
  await failWith('unreachable');
  queryClient.setQueryData(keys.worklists, ['saved later']);
  await untilStored('saved later');
  await launch();
  expect(queryClient.getQueryData(TODAY)).toEqual([aVisit()]);
});

test('a 403 drops what was cached, on disk too', async () => {
  await failWith('forbidden');
  expect(queryClient.getQueryData(TODAY)).toBeUndefined();
  await untilStored('Harbour Street', false);
});

test("another user neither sees nor inherits the first one's cache", async () => {
  await launch('supervisor');
  expect(queryClient.getQueryData(TODAY)).toBeUndefined();
  expect(await stored()).toEqual([]);
});

test("past its budget it keeps today's visits and drops the oldest audits", async () => {
  for (const n of range(40))
    queryClient.setQueryData(keys.audits.one(`audit-${n}`), 'x'.repeat(100_000), {
      updatedAt: Date.now() + n,
    });
  for (const days of [1, 2])
    queryClient.setQueryData(
      keys.visits.day(localDay(addDays(new Date(), days))),
      `day-${days}`.repeat(100_000),
    );
  await untilStored('day-2');

  expect(sumBy([...(await stored())], (pair) => pair.join('').length)).toBeLessThanOrEqual(
    CACHE_BUDGET.total,
  );
  await launch();
  expect(queryClient.getQueryData(TODAY)).toEqual([aVisit()]);
  expect(queryClient.getQueryData(keys.audits.one('audit-39'))).toBeDefined();
  expect(queryClient.getQueryData(keys.audits.one('audit-0'))).toBeUndefined();
});

test('a damaged entry does not stop the app, and erasing never touches the outbox', async () => {
  const [[key]] = await stored();
  await AsyncStorage.multiSet([
    [key, '{"key":['],
    ['outbox.item', 'a capture'],
  ]);
  await launch();
  await eraseStoredCache();
  expect(await stored()).toEqual([['outbox.item', 'a capture']]);
});
