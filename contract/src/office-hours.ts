import { z } from 'zod';
import { getLocalTime } from './local-time';

const DAYS_PER_WEEK = 7;

/** Sorted by weekday and time; intervals neither overlap nor touch. */
export const weeklyHoursSchema = z.array(
  z.object({
    weekday: z.int().describe('ISO weekday: 1 is Monday, 7 is Sunday'),
    opensAt: z.string().describe("HH:mm in the chamber's time zone"),
    closesAt: z.string().describe('HH:mm, exclusive; 24:00 is the end of the day'),
  }),
);
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

export type OfficeState =
  | { isOpen: true; closesAt: string }
  | { isOpen: false; opensAt: string; weekday: number; opensToday: boolean };

export function getOfficeState(
  weeklyHours: WeeklyHours | null,
  instant: Date,
  timeZone: string,
): OfficeState | null {
  const { weekday: currentWeekday, time } = getLocalTime(instant, timeZone);
  for (let dayOffset = 0; dayOffset <= DAYS_PER_WEEK; dayOffset += 1) {
    const isToday = dayOffset === 0;
    const weekday = ((currentWeekday - 1 + dayOffset) % DAYS_PER_WEEK) + 1;
    const interval = weeklyHours?.find(
      (candidate) => candidate.weekday === weekday && (!isToday || time < candidate.closesAt),
    );
    if (!interval) continue;
    if (isToday && interval.opensAt <= time) return { isOpen: true, closesAt: interval.closesAt };
    return { isOpen: false, opensAt: interval.opensAt, weekday, opensToday: isToday };
  }
  return null;
}
