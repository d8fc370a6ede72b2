import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { startCrashReporter } from './src/services/native/crashReporter';
import { createNativeServices } from './src/services/native/createNativeServices';
import { NativeRoot } from './src/services/native/NativeRoot';
import { listenForReminderPresses } from './src/services/native/notifications';
import { readSentryDsn } from './src/services/native/settings';

const crashReporter = startCrashReporter(readSentryDsn());
const reminderPresses = listenForReminderPresses();

function createServices() {
  return createNativeServices(crashReporter, reminderPresses);
}

function Root() {
  return (
    <NativeRoot createServices={createServices} crashReporter={crashReporter} />
  );
}

AppRegistry.registerComponent(appName, () => Root);
