import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { keys, queryClient } from '@/services/cache';
import { localDay } from '@/services/dates';
import { anAccount, anAuditSummary, aTask, aUser, aVisit, uuid } from '@/testing/fixtures';
import { renderSignedIn } from '@/testing/render';
import { problem, standInServer } from '@/testing/server';
import { TodayScreen } from './TodayScreen';
import { VisitScreen } from './VisitScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({ id: '00000000-0000-4000-8000-000000000010' }),
}));

const VISIT = `GET /visits/${uuid(10)}`;
const audits =
  (...items) =>
  ({ params }) => ({
    items: items.filter(({ status }) => !params.status || status === params.status),
    nextCursor: null,
  });

afterEach(() => jest.useRealTimers());

describe('Today', () => {
  test('says when there is nothing to do', async () => {
    standInServer({ 'GET /visits': () => [], 'GET /audits': audits() });
    renderSignedIn(<TodayScreen />);
    expect(screen.getByLabelText('Loading')).toBeVisible();
    expect(await screen.findByText('No visits scheduled today.')).toBeVisible();
  });

  test('offline with nothing saved, does not claim that the day is empty', () => {
    onlineManager.setOnline(false);
    renderSignedIn(<TodayScreen />);
    expect(screen.getByText("You're offline")).toBeVisible();
  });

  test('recovers from a server fault', async () => {
    let healthy = false;
    standInServer({
      'GET /visits': () => (healthy ? [aVisit()] : problem(500, 'The server failed.')),
      'GET /audits': audits(),
    });
    renderSignedIn(<TodayScreen />);
    await screen.findByText('The server failed.');
    healthy = true;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('0/1 tasks')).toBeVisible();
  });

  test('offers a retake only for a rejected audit that has none yet', async () => {
    const rejected = anAuditSummary({ status: 'rejected', rejectReason: 'Wrong bay.' });
    const retaken = { ...rejected, id: uuid(21), rejectReason: 'Too dark.', replacedBy: uuid(22) };
    standInServer({ 'GET /visits': () => [], 'GET /audits': audits(retaken, rejected) });
    renderSignedIn(<TodayScreen />);
    await screen.findByText(/Wrong bay/);
    fireEvent.press(screen.getByRole('button', { name: /^Retake/ }));
    expect(screen.queryByText(/Too dark/)).toBeNull();
    expect(router.push).toHaveBeenLastCalledWith({
      pathname: '/camera',
      params: { visitId: uuid(10), planogramId: uuid(6), retakeOf: rejected.id },
    });
  });

  test('offers a retake when the analysis fails after the visit was completed', async () => {
    jest.useFakeTimers();
    const audit = anAuditSummary({ status: 'analysing' });
    standInServer({
      'GET /visits': () => [aVisit({ status: 'completed' })],
      'GET /audits': audits(audit),
    });
    renderSignedIn(<TodayScreen />);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByText('Needs your attention')).toBeNull();

    audit.status = 'failed';
    await act(() => jest.advanceTimersByTimeAsync(11_000));
    expect(screen.getByText("The photo couldn't be analysed.")).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retake Cereal bay' })).toBeVisible();
  });

  test('points to an unsubmitted audit, unless completing its visit will submit it', async () => {
    const ofEarlierVisit = { id: uuid(21), visitId: uuid(11), planogramName: 'Drinks bay' };
    standInServer({
      'GET /visits': () => [aVisit({ status: 'in_progress' })],
      'GET /audits': audits(anAuditSummary(), anAuditSummary(ofEarlierVisit)),
    });
    renderSignedIn(<TodayScreen />);
    fireEvent.press(await screen.findByRole('button', { name: 'Open Drinks bay' }));
    expect(router.push).toHaveBeenLastCalledWith(`/audit/${uuid(21)}`);
    expect(screen.queryByText(/Cereal bay|more audit/)).toBeNull();
  });

  test("leads a collector to the worklists that are on none of the day's visits", async () => {
    const [sku] = aVisit().skus;
    const items = [{ skuId: sku.id, sku, targetCount: 3, capturedCount: 1, ownCaptureIds: [] }];
    const task = aTask({ type: 'dataset', planogramId: null, worklistId: uuid(8) });
    standInServer({
      'GET /visits': () => [aVisit({ tasks: [task] })],
      'GET /audits': audits(),
      'GET /worklists': () => [
        { id: uuid(8), name: 'New packs', items },
        { id: uuid(9), name: 'Summer packs', items },
      ],
    });
    renderSignedIn(<TodayScreen />, anAccount({ user: aUser({ datasetEnabled: true }) }));
    fireEvent.press(await screen.findByText('Summer packs'));
    expect(router.push).toHaveBeenLastCalledWith(`/worklist/${uuid(9)}`);
    expect(screen.queryByText('New packs')).toBeNull();
  });
});

describe('a visit', () => {
  const dataset = (changes) =>
    aTask({ type: 'dataset', planogramId: null, worklistId: uuid(8), ...changes });

  test.each([
    ['a required task is open', [aTask({ done: true }), dataset({})], true],
    ['only an optional task is open', [aTask({ done: true }), dataset({ required: false })], false],
  ])('when %s', async (_, tasks, blocked) => {
    standInServer({
      [VISIT]: () => aVisit({ tasks, worklists: [{ id: uuid(8), name: 'New packs' }] }),
    });
    renderSignedIn(<VisitScreen />);
    expect(
      await screen.findByRole('button', { name: 'Complete visit', disabled: blocked }),
    ).toBeVisible();
  });

  test('opens offline from the saved day', () => {
    queryClient.setQueryData(keys.visits.day(localDay()), [aVisit()]);
    onlineManager.setOnline(false);
    renderSignedIn(<VisitScreen />);
    expect(screen.getByText('Cereal bay')).toBeVisible();
  });

  test('shows no data once the server answers 403, nor on opening it again offline', async () => {
    queryClient.setQueryData(keys.visits.day(localDay()), [aVisit()]);
    standInServer({ [VISIT]: () => problem(403, 'This visit is not yours.') });
    renderSignedIn(<VisitScreen />);
    await screen.findByText('This visit is not yours.');
    expect(screen.queryByText('Harbour Street')).toBeNull();

    screen.unmount();
    act(() => onlineManager.setOnline(false));
    renderSignedIn(<VisitScreen />);
    expect(screen.queryByText('Harbour Street')).toBeNull();
    expect(queryClient.getQueryData(keys.visits.day(localDay()))).toEqual([]);
  });
});
