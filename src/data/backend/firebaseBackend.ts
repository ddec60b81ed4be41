import { Mutex } from 'async-mutex';
import { type Auth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  enableNetwork,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  type QuerySnapshot,
  setDoc,
  where,
} from 'firebase/firestore';
import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';

import { isFulfilled } from '../promises';
import type { Backend, CollectionQuery, DocumentQuery, Snapshot } from './backend';
import { downloadDocuments } from './downloadDocuments';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Without this, a result that has not changed produces no event when the server confirms it. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function convertSnapshot(snapshot: DocumentSnapshot | QuerySnapshot): Snapshot {
  const documents = 'docs' in snapshot ? snapshot.docs : [snapshot];
  return {
    documents: documents.filter((document) => document.exists()).map((document) => document.data()),
    isFromCache: snapshot.metadata.fromCache,
  };
}

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseServices): Backend {
  const reconnectMutex = new Mutex();

  const getReference = (target: DocumentQuery): DocumentReference =>
    doc(firestore, target.collection, target.documentId);
  const getDeviceReference = (userId: string, deviceId: string): DocumentReference =>
    doc(firestore, 'users', userId, 'devices', deviceId);
  const buildQuery = (target: CollectionQuery): Query =>
    query(
      collection(firestore, target.collection),
      ...target.filters.map(({ field, operator, value }) => where(field, operator, value)),
      ...(target.maxByField ? [orderBy(target.maxByField, 'desc'), limit(1)] : []),
    );

  return {
    async call(name, request) {
      try {
        return (await httpsCallable(functions, name)(request)).data;
      } catch (error) {
        // The refresh gives the retry a new token, or signs out a user whose sign-in was revoked.
        const isTokenRejected = error instanceof FunctionsError && error.code === 'functions/unauthenticated';
        if (isTokenRejected && auth.currentUser) await isFulfilled(auth.currentUser.getIdToken(true));
        throw error;
      }
    },
    async fetch(target) {
      const snapshot =
        'documentId' in target
          ? await getDocFromServer(getReference(target))
          : await getDocsFromServer(buildQuery(target));
      return convertSnapshot(snapshot).documents;
    },
    download: (target) => downloadDocuments(firestore.app, target),
    listen(target, listener, onError) {
      const onNext = (snapshot: DocumentSnapshot | QuerySnapshot): void => listener(convertSnapshot(snapshot));
      return 'documentId' in target
        ? onSnapshot(getReference(target), LISTEN_OPTIONS, onNext, onError)
        : onSnapshot(buildQuery(target), LISTEN_OPTIONS, onNext, onError);
    },
    reconnect: () =>
      reconnectMutex.runExclusive(async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    signOut: () => signOut(auth),
    onAuthChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    saveDevice: (userId, deviceId, registration) => setDoc(getDeviceReference(userId, deviceId), registration),
    deleteDevice: (userId, deviceId) => deleteDoc(getDeviceReference(userId, deviceId)),
  };
}
