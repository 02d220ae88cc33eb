import type { Role } from '@mesura/domain/contract';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'clear'>;

export interface Credentials {
  userId: string;
  role: Role;
  token: string;
}

export interface CredentialStore {
  /** True where credentials are temporary unless the user chooses "Stay signed in". */
  offersStaySignedIn: boolean;
  load(): Promise<Credentials | null>;
  /** When `staySignedIn` is omitted, the previous choice applies. */
  save(credentials: Credentials, staySignedIn?: boolean): Promise<void>;
  clear(): Promise<void>;
  /** Reports the changes that another browser tab makes to the credentials. Returns a function that unsubscribes. */
  subscribeToChanges?(listener: (credentials: Credentials | null) => void): () => void;
}
