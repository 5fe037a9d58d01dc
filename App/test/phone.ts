// The pretend phone behind the library mocks in ./mocks. Tests script it, then look at what the app did to it.
// It is reset after each test.
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createFsFromVolume, Volume } from 'memfs';

export const FOLDERS = {
  documents: '/app/Documents',
  caches: '/app/Caches',
  temporary: '/app/tmp',
};

export interface TestFile {
  name?: string;
  mime?: string;
  content?: Uint8Array | string;
}

interface Chosen {
  uri: string;
  name: string;
  mime?: string;
  size: number;
}

const volume = new Volume();
export const disk = createFsFromVolume(volume);

const initialState = () => ({
  cameraAllowed: true,
  hasCamera: true,
  locationAllowed: true,
  /** Null gives no fix. With `indoors`, only a low-accuracy request gets one. */
  position: { lat: 40, lng: -75, accuracy: 10 } as {
    lat: number;
    lng: number;
    accuracy?: number;
    indoors?: boolean;
  } | null,
  online: true,
  /** Answers waiting for the pickers. With none, the user cancels. */
  photoChoices: [] as Chosen[][],
  documentChoices: [] as Chosen[][],
  /** Serves `fileStore.download`. */
  fetch: ((url, options) => fetch(url, options)) as typeof fetch,
  clipboard: '',
  secrets: new Map<string, string>(),
  shared: [] as {
    name?: string;
    mime?: string;
    content?: Buffer;
    message?: string;
  }[],
  notificationPermission: 'notAsked' as 'notAsked' | 'granted' | 'denied',
  /** What the user answers when asked. */
  notificationsAllowed: true,
  scheduled: new Map<
    string,
    { title: string; body: string; at: Date; data: Record<string, string> }
  >(),
  pdfPageCount: 3,
  /** Null is the user cancelling. */
  appleAccount: null as {
    identityToken: string;
    givenName?: string;
    familyName?: string;
  } | null,
  storeProducts: [] as {
    id: string;
    title: string;
    displayPrice: string;
    months?: number;
    freeWeeks?: number;
  }[],
  storeAnswer: 'purchase' as 'purchase' | 'cancel' | 'defer' | 'fail',
  /** From earlier calls. They arrive before the next purchase starts. */
  missedStoreErrors: [] as { code: string }[],
  purchases: [] as {
    productId: string;
    token: string;
    accountToken?: string;
    finished?: boolean;
  }[],
});

export const connectionListeners = new Set<() => void>();
export const notificationListeners = new Set<(data: object) => unknown>();

let choices = 0;

function choose(files: TestFile[], defaultName: string): Chosen[] {
  return files.map(
    ({ name = defaultName, mime, content = `content of ${name}` }) => {
      const file = `${FOLDERS.temporary}/${++choices}/${name}`;
      disk.mkdirSync(path.dirname(file), { recursive: true });
      disk.writeFileSync(file, Buffer.from(content));
      return {
        uri: pathToFileURL(file).href,
        name,
        mime,
        size: Buffer.byteLength(content),
      };
    },
  );
}

export const phone = {
  ...initialState(),

  /** The next use of the camera or the photo library gives these. */
  willPickPhotos(...files: TestFile[]) {
    phone.photoChoices.push(choose(files, 'photo.jpg'));
  },

  /** The next use of the document picker gives these. */
  willPickDocuments(...files: TestFile[]) {
    phone.documentChoices.push(choose(files, 'document.pdf'));
  },

  setOnline(online: boolean) {
    phone.online = online;
    connectionListeners.forEach(listener => listener());
  },

  /** Reaches the app once `receiveNotificationPresses` has been called. */
  pressNotification(data: Record<string, string>) {
    notificationListeners.forEach(listener => listener(data));
  },

  /** The paths of all files below a folder, relative to it. By default, the file store's keys. */
  files(folder = `${FOLDERS.documents}/files`) {
    return Object.entries(volume.toJSON(folder, {}, true))
      .filter(([, content]) => content !== null)
      .map(([name]) => name)
      .sort();
  },
};

export function resetPhone() {
  Object.assign(phone, initialState());
  volume.reset();
  for (const folder of Object.values(FOLDERS))
    disk.mkdirSync(folder, { recursive: true });
}

resetPhone();
