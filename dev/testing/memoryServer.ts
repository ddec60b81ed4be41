import { maxBy } from 'es-toolkit/array';

import type { Backend, BackendQuery, QueryFilter, Snapshot } from '../../src/data/backend/backend';
import { createDocumentSet } from '../../src/data/backend/documentSchemas';
import type { ChangeResult, ChangesResponse } from '../../src/domain/api';
import { applyChange } from '../../src/domain/changes/applyChange';
import { type Change, changeSchema } from '../../src/domain/changes/change';
import type { User } from '../../src/domain/household';
import {
  createHouseholdData,
  type DocumentSet,
  type HouseholdData,
  mergeDocuments,
} from '../../src/domain/householdData';
import { toDocumentSet } from '../seed/toDocumentSet';
import { createUnreachableBackend } from './createTestClient';

type StoredDocument = { id: string } & Record<string, unknown>;

export interface MemoryListener {
  query: BackendQuery;
  onSnapshot(snapshot: Snapshot): void;
  onError(): void;
}

function matchesFilter(document: StoredDocument, { field, operator, value }: QueryFilter): boolean {
  const actual = document[field] as typeof value;
  return { '==': actual === value, '>': actual > value, '>=': actual >= value, '<': actual < value }[operator];
}

/** Answers queries and changes in memory, for unit tests of the client. The emulator tests use the real server. */
export class MemoryServer {
  readonly listeners = new Set<MemoryListener>();
  readCount = 0;
  /** While false, listeners receive nothing. */
  isNotifying = true;
  private readonly collections: Record<string, Record<string, StoredDocument>> = {};
  private readonly responseByChangeId = new Map<string, { result: ChangeResult; documents: DocumentSet }>();
  private revision = 0;

  constructor(data: HouseholdData, users: User[]) {
    this.setDocuments({ ...toDocumentSet(data), users });
  }

  /** Stores the documents as they are, and notifies the listeners. */
  setDocuments(documents: DocumentSet & { users?: User[] }): void {
    for (const [collection, collectionDocuments] of Object.entries<StoredDocument[]>({ ...documents })) {
      for (const document of collectionDocuments) {
        (this.collections[collection] ??= {})[document.id] = document;
        this.revision = Math.max(this.revision, Number(document.version));
      }
    }
    this.notifyListeners();
  }

  deleteDocument(collection: string, id: string): void {
    delete this.collections[collection]?.[id];
    this.notifyListeners();
  }

  getData(householdId: string): HouseholdData {
    const filters: QueryFilter[] = [{ field: 'householdId', operator: '==', value: householdId }];
    const documents = createDocumentSet((collection) => this.runQuery({ collection, filters }) as never[]);
    const [household] = documents.households ?? [];
    if (!household) throw new Error(`no household has id ${householdId}`);
    return mergeDocuments(createHouseholdData(household), documents);
  }

  commitChanges(householdId: string, userId: string, changes: Change[]): ChangesResponse {
    const responses = changes.map((change) => {
      const response = this.responseByChangeId.get(change.changeId) ?? this.commitChange(householdId, userId, change);
      this.responseByChangeId.set(change.changeId, response);
      return response;
    });
    return {
      results: responses.map(({ result }) => result),
      documents: createDocumentSet((name) => responses.flatMap(({ documents }) => [...(documents[name] ?? [])])),
    };
  }

  createBackend(userId: string): Backend {
    return {
      ...createUnreachableBackend(userId),
      call: async (name, request) => {
        if (name === 'getAccountStatus' && 'userId' in request) {
          return { isAccountDeleted: !this.collections.users?.[request.userId] };
        }
        if (!('householdId' in request)) throw new Error(`callable ${name} is not implemented`);
        const changes = changeSchema.array().parse('changes' in request ? request.changes : [request]);
        return this.commitChanges(request.householdId, userId, changes);
      },
      fetch: async (query) => this.readDocuments(query),
      download: async (query) => this.readDocuments(query),
      listen: (query, onSnapshot, onError) => {
        const listener = { query, onSnapshot, onError };
        this.listeners.add(listener);
        void Promise.resolve().then(() => this.notifyListener(listener));
        return () => void this.listeners.delete(listener);
      },
    };
  }

  private commitChange(
    householdId: string,
    userId: string,
    change: Change,
  ): { result: ChangeResult; documents: DocumentSet } {
    const { changeId, createdAt } = change;
    const outcome = applyChange(this.getData(householdId), change, userId, createdAt);
    if (outcome.status === 'refused') return { result: { changeId, ...outcome }, documents: {} };
    const { writes, ...result } = outcome;
    const version = this.revision + 1;
    const documents = createDocumentSet((name) => (writes[name] ?? []).map((document) => ({ ...document, version })));
    this.setDocuments(documents);
    return { result: { changeId, ...result }, documents };
  }

  private runQuery(query: BackendQuery): StoredDocument[] {
    const documents = Object.values(this.collections[query.collection] ?? {});
    if ('documentId' in query) return documents.filter(({ id }) => id === query.documentId);
    const { filters, maxByField } = query;
    const matches = documents.filter((document) => filters.every((filter) => matchesFilter(document, filter)));
    return maxByField ? [maxBy(matches, (document) => Number(document[maxByField])) ?? []].flat() : matches;
  }

  /** Firestore bills one read for an empty result. */
  private readDocuments(query: BackendQuery): StoredDocument[] {
    const documents = this.runQuery(query);
    this.readCount += Math.max(1, documents.length);
    return documents;
  }

  private notifyListeners(): void {
    for (const listener of [...this.listeners]) this.notifyListener(listener);
  }

  private notifyListener(listener: MemoryListener): void {
    if (!this.isNotifying || !this.listeners.has(listener)) return;
    listener.onSnapshot({ documents: this.readDocuments(listener.query), isFromCache: false });
  }
}
