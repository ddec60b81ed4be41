import { formatCount } from '../../../domain/format';

/** Returns the paragraph that starts a dialog whose action discards the queue; empty when nothing is pending. */
export function describeUnsyncedChanges(pendingChangeCount: number): string {
  if (pendingChangeCount === 0) return '';
  const verb = pendingChangeCount === 1 ? "hasn't" : "haven't";
  return `${formatCount(pendingChangeCount, 'change')} on this phone ${verb} synced and will be lost. That can include doses you logged.\n\n`;
}
