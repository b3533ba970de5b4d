import type { Audit } from '@shelf-audit/core';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { uuid } from '@/testing/fixtures';
import { renderSignedIn } from '@/testing/render';
import { noNetwork, problem, standInServer } from '@/testing/server';
import { aFailingShelf, NOTHING_ALLOWED } from '../verdict/testing/audits';
import { AUDIT_PATH, button, openAudit, press } from '../verdict/testing/screen';
import { ReviewScreen } from './ReviewScreen';

jest.mock('expo-router', () => jest.requireActual('../verdict/testing/router'));

beforeEach(() => jest.clearAllMocks());

describe('the queue', () => {
  const named = (id: number, name: string) => ({ id: uuid(id), name });
  const choices = {
    stores: [],
    distributors: [named(31, 'East Supply'), named(32, 'West Supply')],
    territories: [named(33, 'North')],
  };

  test('asks the server with every filter, and says when nothing is left', async () => {
    const queue = jest.fn(() => ({ items: [], nextCursor: null }));
    standInServer({ 'GET /review-queue': queue, 'GET /filter-choices': () => choices });
    renderSignedIn(<ReviewScreen />);
    expect(await screen.findByText('Nothing to review.')).toBeOnTheScreen();

    await press('Distributor: all');
    for (const name of ['West Supply', 'East Supply'])
      fireEvent.press(await screen.findByRole('checkbox', { name }));
    await press('Show audits');
    await press('Territory: all');
    fireEvent.press(await screen.findByRole('radio', { name: 'North' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Fail' }));

    const params = {
      distributorIds: `${uuid(31)},${uuid(32)}`,
      territoryId: uuid(33),
      verdict: 'fail',
    };
    await waitFor(() =>
      expect(queue).toHaveBeenLastCalledWith(expect.objectContaining({ params })),
    );
    await press('Clear filters');
    expect(button('Distributor: all')).toBeOnTheScreen();
  });

  test('does not call itself empty while offline', async () => {
    onlineManager.setOnline(false);
    renderSignedIn(<ReviewScreen />);
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to review.')).toBeNull();
  });
});

describe('a submitted audit', () => {
  const can = { ...NOTHING_ALLOWED, review: true, correct: true };
  const submitted = aFailingShelf({
    status: 'submitted',
    rep: { id: uuid(9), name: 'Other Rep' },
    can,
  });
  const review = `POST ${AUDIT_PATH}/review`;

  test('shows distance, accuracy and a mocked location', async () => {
    openAudit({
      audit: { ...submitted, offSite: true, distanceM: 500, accuracyM: 40, mockedLocation: true },
    });
    expect(await screen.findByText('Off-site')).toBeOnTheScreen();
    expect(screen.getByText(/500 m from the store, with GPS accurate to 40 m/)).toBeOnTheScreen();
    expect(screen.getByText('Mocked location')).toBeOnTheScreen();
  });

  test('is not rejected with a blank reason, and keeps a reason that failed to send', async () => {
    const send = jest.fn(noNetwork);
    openAudit({ audit: submitted, handlers: { [review]: send } });
    await press('Reject');
    fireEvent.changeText(screen.getByLabelText('Reason'), '   ');
    await press('Reject audit');
    expect(screen.getByText('Give a reason for rejecting.')).toBeOnTheScreen();
    expect(send).not.toHaveBeenCalled();

    fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong bay');
    await press('Reject audit');
    expect(await screen.findByText("Your review wasn't saved")).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong bay');
  });

  test('tells the reviewer who came second what was decided', async () => {
    let answer: Audit = submitted;
    const beaten = () => {
      answer = {
        ...submitted,
        status: 'rejected',
        reviewerName: 'Test Lead',
        can: NOTHING_ALLOWED,
      };
      return problem(409, 'Test Lead has already rejected this audit.');
    };
    openAudit({ audit: () => answer, handlers: { [review]: beaten } });
    await press('Approve');
    expect(await screen.findByText('Test Lead has already rejected this audit.')).toBeOnTheScreen();
    expect(await screen.findByText('Rejected by Test Lead')).toBeOnTheScreen();
    expect(button('Approve')).toBeNull();
    expect(router.back).not.toHaveBeenCalled();
  });
});
