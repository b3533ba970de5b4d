import type { Dashboard, GroupBy } from '@shelf-audit/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '@/testing/render';
import { problem, standInServer } from '@/testing/server';
import { DashboardScreen } from './DashboardScreen';
import { axisFloor, timeAxis } from './figures';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));

// The charts start animation timers that would outlive the tests.
jest.useFakeTimers();

const POINTS: Record<GroupBy, Dashboard['points']> = {
  date: [
    { label: '2026-03-08', compliancePct: 60, audits: 1 },
    { label: '2026-03-10', compliancePct: 100, audits: 3 },
  ],
  chain: [
    {
      label: 'Bigmart',
      compliancePct: 90,
      audits: 4,
      weeks: [{ label: '2026-03-09', compliancePct: 90, audits: 4 }],
    },
  ],
  territory: [],
};

const aDashboard = (groupBy: GroupBy): Dashboard => ({
  groupBy,
  from: '2026-02-10',
  to: '2026-03-11',
  points: POINTS[groupBy],
  week: { from: '2026-03-09', to: '2026-03-15', total: 8, completed: 5, missed: 1 },
});

const layOutChart = async (groupBy: GroupBy) =>
  fireEvent(await screen.findByLabelText(new RegExp(`compliance by ${groupBy}`)), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

it('shows the week, and the trend in each grouping', async () => {
  standInServer({ 'GET /dashboard': ({ params }) => aDashboard(params.groupBy) });
  renderSignedIn(<DashboardScreen />);

  await layOutChart('date');
  expect(screen.getByText('5 of 8 visits completed')).toBeOnTheScreen();
  expect(screen.getByTestId('average-compliance')).toHaveTextContent(/90\.0%.*4 audits/);
  expect(screen.getAllByTestId('trend-row')[0]).toHaveTextContent(/Tue 10 Mar.*100\.0%/);

  fireEvent.press(screen.getByRole('radio', { name: 'Chain' }));
  await layOutChart('chain');
  expect(screen.getByTestId('trend-row')).toHaveTextContent(/Bigmart.*90\.0%/);

  fireEvent.press(screen.getByRole('radio', { name: 'Territory' }));
  expect(await screen.findByText('No audits to chart yet')).toBeOnTheScreen();
});

it('offers another try after a failure', async () => {
  const answer = jest.fn().mockReturnValueOnce(problem(400)).mockReturnValue(aDashboard('date'));
  standInServer({ 'GET /dashboard': answer });
  renderSignedIn(<DashboardScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('5 of 8 visits completed')).toBeOnTheScreen();
});

it('leaves room for days with no audit, and starts the axis under the lowest point', () => {
  expect(timeAxis(POINTS.date, 1)).toEqual(['2026-03-08', '2026-03-09', '2026-03-10']);
  expect(
    [0, 60, 61, 100].map((compliancePct) => axisFloor([{ label: '', compliancePct, audits: 1 }])),
  ).toEqual([0, 40, 60, 80]);
});
