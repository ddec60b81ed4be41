import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import type { Change } from '../../../domain/changes/change';
import { useAppState } from '../../hooks';
import { Badge } from '../../primitives';

function getEditedDocumentId(change: Change): string | null {
  switch (change.type) {
    case 'createPet':
    case 'updatePet':
      return change.petId;
    case 'createMedication':
    case 'updateMedication':
    case 'refillMedication':
      return change.medicationId;
    default:
      return null;
  }
}

/** Marks a pet or medication with an edit that waits for the network. Online it would only flicker. */
export function UnsyncedBadge({ documentId }: { documentId: string }): ReactElement | null {
  const isWaiting = useAppState(
    ({ isOffline, pendingChanges }) =>
      isOffline && pendingChanges.some(({ payload }) => getEditedDocumentId(payload) === documentId),
  );
  return isWaiting ? <Badge label="Not synced yet" tone="neutral" icon={CloudUpload} /> : null;
}
