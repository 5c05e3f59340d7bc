import { useState } from 'react';

import useToday from '#hooks/useToday';
import { shiftDay } from '#rules/days';

const FIRST_DAYS = {
  today: (today) => today,
  week: (today) => shiftDay(today, -6),
  thirtyDays: (today) => shiftDay(today, -29),
  month: (today) => `${today.slice(0, 7)}-01`,
  year: (today) => shiftDay(today, -364),
};

/** A range of `days`: a preset that ends today, or two days that were picked. */
export default function useDateRange(firstPreset) {
  const today = useToday();
  const [{ preset, picked }, setChoice] = useState({ preset: firstPreset });
  return {
    preset,
    days: picked ?? { from: FIRST_DAYS[preset](today), to: today },
    choosePreset: (chosen) => setChoice({ preset: chosen }),
    pick: (days) => setChoice({ preset: 'picked', picked: days }),
  };
}
