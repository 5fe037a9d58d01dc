import {
  CachesDirectoryPath,
  exists,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';

const FILE = `${CachesDirectoryPath}/log.txt`;

export async function readLogFile(): Promise<string> {
  return (await exists(FILE)) ? readFile(FILE, 'utf8') : '';
}

export function writeLogFile(text: string): Promise<void> {
  return writeFile(FILE, text, 'utf8');
}

/** The system's own handler, which may end the app, runs once the listener is done. */
export function onUncaughtError(
  listener: (error: unknown) => Promise<void>,
): void {
  const next = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void listener(error).finally(() => next(error, isFatal));
  });
}
