import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { uuid } from '@/testing/fixtures';
import { renderSignedIn } from '@/testing/render';
import { noNetwork, problem, standInServer } from '@/testing/server';
import { AssistantScreen } from './AssistantScreen';

const mockContext = { contextType: 'audit', contextId: uuid(7) };
jest.mock('expo-router', () => ({ useLocalSearchParams: () => mockContext }));

const answer = {
  ...mockContext,
  id: uuid(8),
  userId: uuid(1),
  role: 'assistant',
  topic: 'audit_reasons',
  text: 'This audit failed.\n• Oat bars is missing',
  createdAt: '2026-03-11T10:00:00Z',
};
const emptyThread = () => ({ contextName: 'Main bay at Corner Store', messages: [] });
const field = () => screen.getByLabelText('Your question');

async function open(chat: () => unknown) {
  const requests = standInServer({ 'GET /chat': emptyThread, 'POST /chat': chat });
  renderSignedIn(<AssistantScreen />);
  await screen.findByText('Main bay at Corner Store');
  return requests;
}

function send(text: string) {
  fireEvent.changeText(field(), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

it('asks about what is on screen, and shows the question and its answer', async () => {
  const requests = await open(() => answer);
  send(' Why? ');

  expect(await screen.findByText('Oat bars is missing')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('You: Why?')).toHaveLength(1);
  expect(field()).toHaveDisplayValue('');
  expect(JSON.parse(requests[1].data)).toEqual({
    ...mockContext,
    text: 'Why?',
    today: expect.any(String),
  });
});

it('gives the question back when no answer comes', async () => {
  await open(noNetwork);
  send('Why did it fail?');

  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('Why did it fail?');
});

it('check 12: offline, it shows the notice and disables the input', async () => {
  await open(() => answer);
  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Assistant needs a connection')).toBeOnTheScreen();
  expect(field()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Explain this result' })).toBeDisabled();
});

it('shows no thread and sends nothing after a 403', async () => {
  standInServer({ 'GET /chat': () => problem(403) });
  renderSignedIn(<AssistantScreen />);

  await screen.findByText('No access');
  fireEvent.changeText(field(), 'Why?');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
