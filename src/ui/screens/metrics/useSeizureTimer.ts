import { omit } from 'es-toolkit/object/omit';

import { useAction, useAppState, useClient } from '../../hooks';

export interface SeizureTimer {
  /** Null when the pet has no timer. */
  startMs: number | null;
  /** Null until the timer is stopped. */
  durationSec: number | null;
  start: () => void;
  stop: () => void;
  clear: () => void;
}

/** The start and stop times are in storage until `clear`, so that closing the app loses neither. */
export function useSeizureTimer(petId: string): SeizureTimer {
  const client = useClient();
  const { clock } = client.dependencies;
  const { runAction } = useAction();
  const startByPetId = useAppState(({ householdPreferences }) => householdPreferences.seizureTimerStartByPetId);
  const stopByPetId = useAppState(({ householdPreferences }) => householdPreferences.seizureTimerStopByPetId);
  const startMs = startByPetId[petId] ?? null;
  const stopMs = stopByPetId[petId] ?? null;

  const saveTimers = (starts: Record<string, number>, stops: Record<string, number>): void =>
    void runAction(() =>
      client.updateHouseholdPreferences({ seizureTimerStartByPetId: starts, seizureTimerStopByPetId: stops }),
    );
  return {
    startMs,
    durationSec: startMs === null || stopMs === null ? null : Math.max(1, Math.floor((stopMs - startMs) / 1000)),
    start: () => saveTimers({ ...startByPetId, [petId]: clock.getNowMs() }, stopByPetId),
    stop: () => saveTimers(startByPetId, { ...stopByPetId, [petId]: clock.getNowMs() }),
    clear: () => saveTimers(omit(startByPetId, [petId]), omit(stopByPetId, [petId])),
  };
}
