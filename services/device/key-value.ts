import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small settings that live outside the database: the chosen branch, preferences. */
export const keyValueStore = {
  get: (key: string) => AsyncStorage.getItem(key),
  set: (key: string, value: string) => AsyncStorage.setItem(key, value),
  remove: (key: string) => AsyncStorage.removeItem(key),
};
