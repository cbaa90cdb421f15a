import { useEffect, useState } from 'react';
import { historyWording } from '@/constants/wording/history';
import { nameDay, nextMidnight } from '@/domain/dates';
import { services } from '@/services';
import { useAppLanguage } from './useAppLanguage';
import { useWording } from './useWording';

/** "Today", "Yesterday" or the date, kept true past midnight. */
export function useDayName(date: Date): string {
  const language = useAppLanguage();
  const { recentDays } = useWording(historyWording);
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const readClock = (): void => setNow(new Date());
    const timer = setTimeout(readClock, nextMidnight(now).getTime() - Date.now());
    // Timers stand still in the background.
    const stopListening = services().system.onForegroundChange(readClock);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [now]);

  return nameDay(date, now, language, recentDays);
}
