jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// jest-expo pretends to be Expo Go, in which expo-notifications warns. The app ships as a build of its own.
jest.mock('../../node_modules/expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));

// Its stand-in for expo-network hides the event emitter underneath, whose subscriptions can be removed.
delete require('expo-modules-core').NativeModulesProxy.ExpoNetwork.addListener;

// react-native-screens asks whether its native view exists.
require('react-native').UIManager.getViewManagerConfig.mockImplementation((name) =>
  name === 'RNSScreen' ? {} : undefined,
);

// jest-expo has no stand-in for Android's notification channels.
globalThis.expo.modules.ExpoNotificationChannelManager = { setNotificationChannelAsync: jest.fn() };
globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};
