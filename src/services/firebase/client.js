import { toRecord } from '@rafaga/domain';
import {
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  runTransaction,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { toApiError } from './apiError.js';

const READ_TIMEOUT_MS = 12_000;
const WRITE_TIMEOUT_MS = 20_000;

const toRecordOrNull = (snapshot) => (snapshot.exists() ? toRecord(snapshot) : null);
const toRecords = (snapshot) => snapshot.docs.map(toRecord);

/**
 * Wraps the Firebase SDK so that every request has a timeout, yields server data only, and fails
 * with an `ApiError`. `onReachabilityChange(isReachable)` receives each request's outcome.
 */
export function createClient({ auth, db, functions }, onReachabilityChange = () => {}) {
  async function awaitResponse(request, timeoutMs = WRITE_TIMEOUT_MS) {
    try {
      const response = await pTimeout(request, { milliseconds: timeoutMs });
      onReachabilityChange(true);
      return response;
    } catch (error) {
      const apiError = toApiError(error);
      onReachabilityChange(apiError.reason !== 'network');
      throw apiError;
    }
  }

  // Offline, a listener never fails: it emits `fromCache` snapshots, which may be empty.
  function subscribe(source, convertSnapshot, onData, onError) {
    const startTimeout = () => setTimeout(() => onReachabilityChange(false), READ_TIMEOUT_MS);
    let timeoutId = startTimeout();

    function handleSnapshot(snapshot) {
      clearTimeout(timeoutId);
      if (snapshot.metadata.fromCache) {
        timeoutId = startTimeout();
        return;
      }
      onReachabilityChange(true);
      onData(convertSnapshot(snapshot));
    }

    function handleError(error) {
      clearTimeout(timeoutId);
      const apiError = toApiError(error);
      onReachabilityChange(apiError.reason === 'permission-denied');
      onError?.(apiError);
    }

    const unsubscribe = onSnapshot(
      source,
      { includeMetadataChanges: true },
      handleSnapshot,
      handleError,
    );
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }

  return {
    auth,
    db,
    awaitResponse,

    async callFunction(name, input) {
      const response = await awaitResponse(httpsCallable(functions, name)(input));
      return response.data;
    },

    async readRecord(documentRef) {
      return toRecordOrNull(await awaitResponse(getDocFromServer(documentRef), READ_TIMEOUT_MS));
    },

    async readRecords(query) {
      return toRecords(await awaitResponse(getDocsFromServer(query), READ_TIMEOUT_MS));
    },

    async countRecords(query) {
      const snapshot = await awaitResponse(getCountFromServer(query), READ_TIMEOUT_MS);
      return snapshot.data().count;
    },

    subscribeToRecord: (documentRef, onData, onError) =>
      subscribe(documentRef, toRecordOrNull, onData, onError),

    subscribeToRecords: (query, onData, onError) => subscribe(query, toRecords, onData, onError),

    /** Commits what `addWrites(transaction)` adds. Unlike `setDoc`, it fails offline and queues nothing. */
    commitWrites(addWrites) {
      const request = runTransaction(
        db,
        async (transaction) => {
          await addWrites(transaction);
        },
        { maxAttempts: 2 },
      );
      return awaitResponse(request);
    },
  };
}
