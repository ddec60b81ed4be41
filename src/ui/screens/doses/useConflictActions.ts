import type { Notice } from '../../../data/appState';
import { getDoseAddress, type ConflictAnswer, type DoseEntry } from '../../../domain/doses/doseEntry';
import { useAction, useClient } from '../../hooks';
import { useToast, type ButtonAction } from '../../primitives';

/** Returns the stored "Already given" message that `entry` caused on this phone. */
export function findConflictNotice(notices: Notice[], { logId }: DoseEntry): Notice | undefined {
  return notices.find((notice) => notice.kind === 'conflict' && notice.change.changeId === logId);
}

/** Returns a function that lists the author's two answers to "Logged twice". */
export function useConflictActions(): (entry: DoseEntry) => ButtonAction[] {
  const client = useClient();
  const showToast = useToast();
  const { runAction } = useAction();

  const answerConflict = async (entry: DoseEntry, answer: ConflictAnswer): Promise<void> => {
    const draft = { type: 'answerConflict', logId: entry.logId, ...getDoseAddress(entry), answer } as const;
    if (!(await runAction(() => client.submitChange(draft)))) return;
    showToast({ message: answer === 'sameDose' ? 'Recorded as one dose' : 'Recorded as two doses' });
    const notice = findConflictNotice(client.store.getState().notices, entry);
    if (notice) await runAction(() => client.dismissNotice(notice.id));
  };

  return (entry) => [
    { label: 'Same dose', onPress: () => answerConflict(entry, 'sameDose') },
    { label: 'I gave it too', onPress: () => answerConflict(entry, 'givenToo') },
  ];
}
