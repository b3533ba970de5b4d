import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The shortest interval that the systems allow. They often choose a much longer one. */
const INTERVAL_MINUTES = 15;

/**
 * Call while the bundle loads, since the system may start the app for this work alone.
 * Returns the function that asks the system to run it now and then.
 */
export function defineBackgroundWork(name: string, work: () => Promise<void>): () => void {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return () =>
    void registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
