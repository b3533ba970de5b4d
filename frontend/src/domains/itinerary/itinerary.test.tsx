import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { keys, queryClient } from '@/services/cache';
import { localDay } from '@/services/dates';
import { anAuditSummary, aTask, aVisit, uuid } from '@/testing/fixtures';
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
  () => ({ items, nextCursor: null });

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
