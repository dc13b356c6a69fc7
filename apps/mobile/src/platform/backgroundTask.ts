import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'sync';
/** The shortest that Android allows. The system decides when the task really runs. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system starts the task without any screen. */
export function defineBackgroundTask(work: () => Promise<boolean>): void {
  defineTask(NAME, async () => {
    // A suspended app hears of no change of network.
    await NetInfo.refresh();
    return (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
}

export function scheduleBackgroundTask(wanted: boolean): Promise<void> {
  return wanted
    ? registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES })
    : unregisterTaskAsync(NAME);
}
