import { useState } from 'react';

import { useSelector } from '../../store/StoreContext';
import { selectTodayDay } from '../../store/todaySelectors';

/** Tracks which days are open. Until the lifter chooses, only the day that is up next is. */
export function useDayExpansion() {
  const defaultDayId = useSelector((state) => (selectTodayDay(state) ?? state.routineDays[0])?.id);
  const [choicesByDayId, setChoicesByDayId] = useState({});
  return {
    isExpanded: (dayId) => choicesByDayId[dayId] ?? dayId === defaultDayId,
    setExpanded: (dayId, isExpanded) =>
      setChoicesByDayId((choices) => ({ ...choices, [dayId]: isExpanded })),
  };
}
