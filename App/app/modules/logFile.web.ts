const KEY = 'home-equipment-log';

export async function readLogFile(): Promise<string> {
  return localStorage.getItem(KEY) ?? '';
}

export async function writeLogFile(text: string): Promise<void> {
  localStorage.setItem(KEY, text);
}

export function onUncaughtError(
  listener: (error: unknown) => Promise<void>,
): void {
  window.addEventListener('error', event => void listener(event.error));
  window.addEventListener(
    'unhandledrejection',
    event => void listener(event.reason),
  );
}
