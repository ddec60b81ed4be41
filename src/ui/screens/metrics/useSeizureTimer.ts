import { useAction, useAppState, useClient } from '../../hooks';

export interface SeizureTimer {
  /** Null while the timer is stopped. */
  startMs: number | null;
  start: () => void;
  clear: () => void;
}

/** Only the start time is kept, in storage, so the timer goes on while the app is closed. */
export function useSeizureTimer(petId: string): SeizureTimer {
  const client = useClient();
  const { runAction } = useAction();
  const startByPetId = useAppState(({ householdPreferences }) => householdPreferences.seizureTimerStartByPetId);
  const { [petId]: startMs = null, ...otherTimers } = startByPetId;

  const saveTimers = (seizureTimerStartByPetId: Record<string, number>): void =>
    void runAction(() => client.updateHouseholdPreferences({ seizureTimerStartByPetId }));
  return {
    startMs,
    start: () => saveTimers({ ...otherTimers, [petId]: client.dependencies.clock.getNowMs() }),
    clear: () => saveTimers(otherTimers),
  };
}
