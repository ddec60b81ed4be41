import { createContext, useContext } from 'react';

import type { AppState } from '../../data/appState';
import type { Formatter } from '../../domain/format';
import { getScheduleTimeZone } from '../../domain/household';
import { getLocalDate, type LocalDate } from '../../domain/time';
import { useAppState } from './useClient';

/** One formatter for the whole app, because creating an `Intl` format is slow on Hermes. */
export const FormatterContext = createContext<Formatter | null>(null);

function selectTimeZone({ data, deviceTimeZone }: AppState): string {
  return data ? getScheduleTimeZone(data.household, deviceTimeZone) : deviceTimeZone;
}

/** Returns the household's home zone while it is pinned, otherwise the phone's. */
export function useTimeZone(): string {
  return useAppState(selectTimeZone);
}

export function useNowMs(): number {
  return useAppState(({ nowMs }) => nowMs);
}

export function useToday(): LocalDate {
  return useAppState((state) => getLocalDate(state.nowMs, selectTimeZone(state)));
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter must be called under FormatterContext');
  return formatter;
}
