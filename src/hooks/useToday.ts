import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

import { getToday, type CalendarDate } from '../../domain/calendarDate';
import { useServices } from '../context/ServicesContext';

/** Today's date, updated at midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  const { appState } = useServices();
  const [today, setToday] = useState(getToday);
  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const timer = setTimeout(updateToday, startOfTomorrow().getTime() - Date.now());
    const unsubscribe = appState.subscribe(updateToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, today]);
  return today;
}
