import { z } from 'zod';

import { parseDocuments } from '../backend/documentSchemas';
import { createChangesQuery, createMembershipsQuery, type CursorCollection } from '../backend/queries';
import type { ServerCopy } from './serverCopy';
import type { DocumentSource } from './subscription';
import { advanceCursor } from './syncState';

const versionedSchema = z.object({ version: z.int() });

function getVersion(document: unknown): number {
  return versionedSchema.safeParse(document).data?.version ?? 0;
}

export function getLatestVersion(documents: unknown[]): number {
  return documents.reduce<number>((latestVersion, document) => Math.max(latestVersion, getVersion(document)), 0);
}

export function createHouseholdSource(serverCopy: ServerCopy): DocumentSource {
  return {
    getQuery: () => ({ collection: 'households', documentId: serverCopy.data.household.id }),
    receive: (households) => serverCopy.receive(parseDocuments({ households })),
    hasCursor: false,
  };
}

export function createMembershipsSource(serverCopy: ServerCopy): DocumentSource {
  return {
    getQuery: () => createMembershipsQuery(serverCopy.data.household.id),
    receive: (memberships) => serverCopy.receive(parseDocuments({ memberships }), true),
    hasCursor: false,
  };
}

export function createCursorSource(serverCopy: ServerCopy, collection: CursorCollection): DocumentSource {
  const getCursor = (): number => serverCopy.syncState.cursors[collection] ?? 0;
  return {
    getQuery: () => createChangesQuery(collection, serverCopy.data.household.id, getCursor()),
    async receive(documents) {
      const newDocuments = documents.filter((document) => getVersion(document) > getCursor());
      if (newDocuments.length === 0) return;
      await serverCopy.receive(parseDocuments({ [collection]: newDocuments }));
      await serverCopy.updateSyncState((state) => advanceCursor(state, collection, getLatestVersion(newDocuments)));
    },
    hasCursor: true,
  };
}
