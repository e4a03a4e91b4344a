import { fileContents } from './fake-file-system';

const GRANTED = { granted: true, status: 'granted' };

function createDevice() {
  const calendar = { allowsModifications: true, isPrimary: true, createEvent: jest.fn() };
  return {
    keychain: new Map<string, string>(),
    network: { isConnected: true, isInternetReachable: true },
    networkListeners: new Set<(state: object) => void>(),
    calendar,
    openURL: jest.fn(async () => true),
    setStringAsync: jest.fn(async () => true),
    shareAsync: jest.fn(async () => {}),
    startActivityAsync: jest.fn(async () => {}),
    openBrowserAsync: jest.fn(async () => {}),
    openAuthSessionAsync: jest.fn(async (url: string, redirectUri: string) => ({
      type: 'success',
      url: `${redirectUri}?code=code-1&state=${new URL(url).searchParams.get('state')}`,
    })),
    requestContactsPermission: jest.fn(async () => GRANTED),
    createContact: jest.fn(async () => {}),
    requestCalendarPermissions: jest.fn(async () => GRANTED),
    requestLocationPermission: jest.fn(async () => GRANTED),
    getDocumentAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
  };
}

/** The state and the spies behind the mocked native modules. */
export const device = createDevice();

export function resetDevice() {
  Object.assign(device, createDevice());
  fileContents.clear();
}

export function setPickedDocument(name: string, bytes: Uint8Array, overrides = {}) {
  const uri = `file:///picker/${name}`;
  fileContents.set(uri, bytes);
  const asset = { uri, name, mimeType: 'application/pdf', size: bytes.length, ...overrides };
  device.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

export function getSharedFile() {
  const [uri] = device.shareAsync.mock.lastCall;
  return { uri, text: Buffer.from(fileContents.get(uri)).toString() };
}
