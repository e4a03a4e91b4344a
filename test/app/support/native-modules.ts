import * as mockCrypto from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { device as mockDevice, resetDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener(listener) {
    mockDevice.networkListeners.add(listener);
    listener(mockDevice.network);
    return () => mockDevice.networkListeners.delete(listener);
  },
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('@/theme/fonts', () => ({
  fontFamilies: { regular: 'Regular', semibold: 'Semibold', bold: 'Bold' },
  loadFonts: async () => {},
}));
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const standaloneConstants = { ...constants.default, executionEnvironment: 'bare' };
  return { ...constants, __esModule: true, default: standaloneConstants };
});
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => mockCrypto.randomUUID(),
  getRandomValues: (array) => mockCrypto.randomFillSync(array),
  digest: async (algorithm, bytes) => mockCrypto.hash(algorithm, bytes, 'buffer'),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    mockCrypto.hash(algorithm, text, encoding),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: (text) => mockDevice.setStringAsync(text) }));
jest.mock('expo-sharing', () => ({ shareAsync: (...args) => mockDevice.shareAsync(...args) }));
jest.mock('expo-intent-launcher', () => ({
  startActivityAsync: (...args) => mockDevice.startActivityAsync(...args),
}));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: (url) => mockDevice.openBrowserAsync(url),
  openAuthSessionAsync: (...args) => mockDevice.openAuthSessionAsync(...args),
}));
jest.mock('expo-contacts', () => ({
  requestPermissionsAsync: () => mockDevice.requestContactsPermission(),
  Contact: { create: (record) => mockDevice.createContact(record) },
}));
jest.mock('expo-calendar', () => ({
  requestCalendarPermissions: (isWriteOnly) => mockDevice.requestCalendarPermissions(isWriteOnly),
  getCalendars: async () => [{ allowsModifications: false }, mockDevice.calendar],
  getDefaultCalendarSync() {
    if (process.env.EXPO_OS === 'android') throw new Error('getDefaultCalendar is iOS only');
    return mockDevice.calendar;
  },
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: () => mockDevice.requestLocationPermission(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 48.306941, longitude: 14.28583 } }),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: () => mockDevice.getDocumentAsync(),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: () => mockDevice.launchImageLibraryAsync(),
}));

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
});

// The phone's FormData, which accepts { uri } parts, in place of Node's.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
