import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Try } from 'expo-router/build/views/Try';
import { AppText } from '@/components/ui';
import { keys, queryClient } from '@/services/cache';
import { CrashScreen } from './CrashScreen';

function Fragile() {
  if (queryClient.getQueryData(keys.worklists)) throw new Error('Unreadable worklist');
  return <AppText>Today</AppText>;
}

test('a crash caused by cached data is recovered from, with the outbox kept', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await AsyncStorage.multiSet([
    ['cache.v1.rep.worklists', '{}'],
    ['outbox.item', 'a capture'],
  ]);
  queryClient.setQueryData(keys.worklists, {});
  render(
    <Try catch={CrashScreen}>
      <Fragile />
    </Try>,
  );
  expect(screen.getByText('Unreadable worklist')).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Reload from the server' }));

  expect(await screen.findByText('Today')).toBeVisible();
  expect(await AsyncStorage.getAllKeys()).toEqual(['outbox.item']);
});
