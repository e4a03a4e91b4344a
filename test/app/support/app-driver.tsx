import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { queryClient } from '@/lib/query/query-client';
import { drafts } from '@/lib/stores/drafts';
import { useSearchInput } from '@/lib/stores/search-input';
import { AppProviders } from '@/providers/AppProviders';
import { createMemoryServer } from '../../memory-server/memory-server';
import { API_URL } from '../../memory-server/routes';
import { device } from './device';

/** A Monday, 10:00 in Vienna. */
const START_TIME = new Date('2027-03-01T09:00:00Z');
const SETTLE_TIME_MS = 400;

function createPushService() {
  return {
    register: jest.fn(async () => ({ token: 'push-1', platform: 'ios' })),
    unregister: jest.fn(async () => {}),
    onReceive: jest.fn(() => () => {}),
    permissionState: jest.fn(async () => 'undetermined'),
  };
}

export const server = createMemoryServer();
export const push = createPushService();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  Object.assign(server, createMemoryServer());
  Object.assign(push, createPushService());
  axios.defaults.adapter = (request) =>
    device.network.isConnected
      ? server.handleRequest(request)
      : Promise.reject(new axios.AxiosError());
  Linking.openURL = (url) => device.openURL(url);
  Linking.canOpenURL = async () => false;
});

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render that a timer caused can start requests, whose results need further turns.
  for (let turn = 0; turn < 3; turn += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Starts the app with empty memory. Device storage keeps what an earlier launch wrote. */
export async function launchApp(initialUrl = '/') {
  queryClient.clear();
  drafts.clear();
  useSearchInput.setState(useSearchInput.getInitialState());
  const services = { apiUrl: API_URL, push };
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter('mobile/src/app', { initialUrl, wrapper });
  await advanceTime();
}

export async function relaunchApp(initialUrl = '/') {
  await advanceTime();
  screen.unmount();
  await launchApp(initialUrl);
}

export function storeSessionInKeychain() {
  const value = { userId: 'alex', accessToken: 'access-1', refreshToken: 'refresh-1' };
  device.keychain.set('chamberline.session', JSON.stringify({ version: 1, value }));
}

export async function launchAppAsMember(initialUrl = '/') {
  storeSessionInKeychain();
  await AsyncStorage.setItem('chamberline/installed', 'true');
  await launchApp(initialUrl);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(fieldName: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldName), text);
  await advanceTime();
}

export async function setNetwork(network: { isConnected: boolean; isInternetReachable?: boolean }) {
  device.network = network;
  act(() => device.networkListeners.forEach((listener) => listener(network)));
  await advanceTime();
}
