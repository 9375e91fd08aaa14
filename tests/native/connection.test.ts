import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { watchForeground, watchNetwork } from '@/services/device/connection';
import { serverAddress } from '@/services/device/server-address';
import { native } from './support/native-modules';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'https://built-in.example.com/' } },
}));

const networkModule = require('../../node_modules/expo-network/build/ExpoNetwork').default;
const settle = () => new Promise((resolve) => setTimeout(resolve));

describe('the network', () => {
  test("is reported at first and on each change; a shop's Wi-Fi without internet counts", async () => {
    native.ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    const states = [];
    const stop = watchNetwork((online) => states.push(online));
    await settle();
    networkModule.emit('onNetworkStateChanged', { isConnected: true, isInternetReachable: false });
    stop();
    networkModule.emit('onNetworkStateChanged', { isConnected: false });
    expect(states).toEqual([false, true]);
  });

  test('a slow first answer does not overwrite a newer change', async () => {
    native.ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    const states = [];
    const stop = watchNetwork((online) => states.push(online));
    networkModule.emit('onNetworkStateChanged', { isConnected: true });
    await settle();
    stop();
    expect(states).toEqual([true]);
  });
});

test('coming back to the front is reported, and leaving is not', () => {
  const listener = jest.fn();
  watchForeground(listener);
  ['inactive', 'background', 'active'].forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
  expect(listener).toHaveBeenCalledTimes(1);
});

describe("the server's address in a release build", () => {
  beforeAll(() => void (globalThis.__DEV__ = false));
  afterAll(() => void (globalThis.__DEV__ = true));
  beforeEach(() => AsyncStorage.clear());

  test.each([
    ['shop.example.com', 'https://shop.example.com'],
    [' HTTPS://Shop.Example.com/sell ', 'https://shop.example.com'],
    ['shop.example.com:8443', 'https://shop.example.com:8443'],
  ])('%j is saved as %s', async (typed, saved) => {
    expect(await serverAddress.change(typed)).toBeUndefined();
    expect(await serverAddress.get()).toBe(saved);
  });

  test.each([
    ['', 'not_an_address'],
    ['my shop', 'not_an_address'],
    ['asha@example.com', 'not_an_address'],
    ['ftp://shop.example.com', 'not_an_address'],
    ['http://shop.example.com', 'needs_https'],
  ])('%j is refused as %s, and the built-in one stays', async (typed, problem) => {
    expect(await serverAddress.change(typed)).toBe(problem);
    expect(await serverAddress.get()).toBe('https://built-in.example.com');
  });
});
