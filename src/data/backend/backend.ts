import type { CallableName, CallableRequest, DeviceRegistration } from '../../domain/api';
import type { CollectionName } from '../../domain/householdData';
import type { Unsubscribe } from '../dependencies';

export interface QueryFilter {
  field: string;
  operator: '==' | '>' | '>=' | '<';
  value: string | number;
}

export interface FilterQuery {
  collection: CollectionName;
  filters: QueryFilter[];
}

export interface CollectionQuery extends FilterQuery {
  /** Returns only the document with the highest value of this field. */
  maxByField?: string;
}

export interface DocumentQuery {
  collection: 'users' | 'households';
  documentId: string;
}

export type BackendQuery = CollectionQuery | DocumentQuery;

export interface Snapshot {
  /** The whole result, not yet validated. It is empty for a document that does not exist. */
  documents: unknown[];
  /** True when the server has not confirmed the result, which can then be empty or partial. */
  isFromCache: boolean;
}

/** The data layer's only access to Auth, Firestore and the callables. */
export interface Backend {
  /** A refusal rejects with an error whose `details` match `refusalDetailsSchema`. */
  call<Name extends CallableName>(name: Name, request: CallableRequest<Name>): Promise<unknown>;
  /** Reads from the server, and rejects when offline. */
  fetch(query: BackendQuery): Promise<unknown[]>;
  /** Like `fetch`, for a large result. It can arrive after a newer snapshot, so merge its documents by `version`. */
  download(query: FilterQuery): Promise<unknown[]>;
  /** The listener has ended once `onError` is called. */
  listen(query: BackendQuery, onSnapshot: (snapshot: Snapshot) => void, onError: () => void): Unsubscribe;
  /** Reopens Firestore's connection without waiting for its own backoff. */
  reconnect(): Promise<void>;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Reports the restored sign-in, which can take 60 s on an unresponsive network, and then each change. */
  onAuthChange(listener: (userId: string | null) => void): Unsubscribe;
  /** Resolves when the server has the write, so it stays pending while offline. */
  saveDevice(userId: string, deviceId: string, registration: DeviceRegistration): Promise<void>;
  deleteDevice(userId: string, deviceId: string): Promise<void>;
}
