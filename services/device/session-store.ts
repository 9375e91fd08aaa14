import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../ports';

/** Where the session is kept. What it has confirmed must outlive a crash. */
export const sessionStore: KeyValueStore = AsyncStorage;
