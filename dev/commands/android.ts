import { resolvePackageBinary } from '../backend/paths';
import { isPortListening, requireExecutable } from '../backend/prerequisites';
import { runCommand, runProcess } from '../backend/processes';
import { METRO_PORT } from '../backend/servers';
import { getPorts } from '../environments';

runCommand(async () => {
  const adb = requireExecutable('adb', "Add the Android SDK's platform-tools directory to PATH.");
  const { auth, firestore, functions } = getPorts('dev');
  if (!(await isPortListening(firestore))) {
    throw new Error('The backend is not running. Start `npm run dev` in another terminal.');
  }
  // `run-android` starts a virtual device if none is connected, so it precedes `adb reverse`.
  await runProcess({
    command: resolvePackageBinary('react-native'),
    args: ['run-android', '--no-packager', ...process.argv.slice(2)],
  });
  for (const port of [auth, firestore, functions, METRO_PORT]) {
    await runProcess({ command: adb, args: ['reverse', `tcp:${port}`, `tcp:${port}`] });
  }
});
