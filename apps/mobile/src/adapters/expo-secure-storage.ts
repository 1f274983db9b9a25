import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStorage } from '../ports/secure-storage';

export function createExpoSecureStorage(): SecureStorage {
  return { getItem: getItemAsync, setItem: setItemAsync, deleteItem: deleteItemAsync };
}
