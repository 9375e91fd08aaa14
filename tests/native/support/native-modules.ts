import { Platform } from 'react-native';

/**
 * jest-expo's stand-ins for the Kotlin and Swift halves of Expo's libraries. Tests set their answers and
 * read their calls, so the libraries' own JavaScript runs as it does on the platform.
 */
export const native = require('expo-modules-core').NativeModulesProxy;

export const android = Platform.OS === 'android';
