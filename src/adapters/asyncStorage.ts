import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStorage } from '../services/deviceStorage';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('rahle');
}

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(createAsyncStorage('rahle-auth'));
}
