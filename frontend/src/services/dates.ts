import { addDays, format, isThisYear, isToday, isYesterday, startOfDay } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** The phone's calendar day, `YYYY-MM-DD`, which far from Greenwich is often not UTC's. */
export const localDay = (date: Date = new Date()): string => format(date, 'yyyy-MM-dd');

function onNewDay(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, startOfDay(addDays(new Date(), 1)).getTime() - Date.now());
    listener();
  }
  tick();
  // Timers stand still in the background, and the time zone may have changed meanwhile.
  const wakeUps = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    wakeUps.remove();
  };
}

/** Today's local date, which moves on at midnight. */
export const useLocalDay = (): string => useSyncExternalStore(onNewDay, localDay);

/** "Today, 14:05", "Yesterday, 09:30", "3 Mar, 16:20". */
export function formatMoment(instant: string | number): string {
  const date = new Date(instant);
  const time = format(date, 'HH:mm');
  if (isToday(date)) return `Today, ${time}`;
  if (isYesterday(date)) return `Yesterday, ${time}`;
  return `${format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy')}, ${time}`;
}
