import type { WeeklyHours } from '@chamberline/contract/office-hours';
import { formatMinutes, parseTimeRange, TIME_PATTERN, type TimeRange } from './time-range';

interface HoursRule {
  weekdays: number[];
  /** Empty when the rule closes its weekdays. */
  ranges: TimeRange[];
  followsSemicolon: boolean;
}

// Normalised text is lower case, so an upper-case letter can stand for each weekday.
const DAY_SYMBOLS = 'ABCDEFG';
const DAY_NAMES = {
  A: 'mo|mon|mondays?|montags?',
  B: 'tu|tues?|tuesdays?|di|dienstags?',
  C: 'we|weds?|wednesdays?|mi|mittwochs?',
  D: 'th|thu|thurs?|thursdays?|do|donnerstags?',
  E: 'fr|fri|fridays?|freitags?',
  F: 'sa|sat|saturdays?|samstags?|sonnabends?',
  G: 'su|sun|sundays?|so|sonntags?',
  // "Daily", "täglich" and "werktags" are absent: an office may or may not mean the weekend too.
  'A-E': 'weekdays|wochentags',
  'F-G': 'weekends?|wochenende',
};

const NORMALISATIONS: [pattern: RegExp, replacement: string][] = [
  // Extra appointments do not change the regular hours.
  [/[\s,]+(and|or|und|oder|sowie|u\.|&) ?(by appointment|nach vereinbarung|n\. ?v)\.?$/g, ''],
  [/([ap])\.m\b\.?/g, '$1m'],
  [/\b(12 ?)?(noon|midday)\b/g, '12pm'],
  [/\b(from|von|on|jeweils)\b/g, ' '],
  [/\p{Dash}|\b(to|until|till|through|thru|bis)\b/gu, '-'],
  // Directly after a time, "+" means an open end and "/" an interval.
  [/\b(and|und|sowie)\b|\bu\.|[&|\n]|(?<!\d)[+/](?= *[a-z\d])/g, ','],
  [/\b(off|geschlossen|geschl)\b\.?/g, 'closed'],
  ...Object.entries(DAY_NAMES).map(([symbol, names]): [RegExp, string] => [
    new RegExp(`(?<!\\p{L})(${names})(?!\\p{L})\\.? ?:?`, 'gu'),
    `${symbol} `,
  ]),
  [/\s+/g, ' '],
  [/ ?([-,;]) ?/g, '$1'],
  [/([,;]),+/g, '$1'],
  [/^ |[ .,;]+$/g, ''],
];

const DAY_SPAN = '[A-G](?:-[A-G])?';
const DAYS = `(?<days>${DAY_SPAN}(?:,${DAY_SPAN})*)`;
const RANGE = `${TIME_PATTERN}-${TIME_PATTERN}`;
const RANGES = `(?<ranges>${RANGE}(?:,${RANGE})*)`;
const SEPARATOR = '(?<separator>^|[ ,;]|(?<= ))';
const TIME_RANGE = new RegExp(RANGE, 'g');

/** A text uses one of these forms throughout: "Mon 9-12, Tue closed" or "9-12 Mon, 1-4 Tue". */
const RULE_FORMS = [
  new RegExp(`${SEPARATOR}${DAYS}[ ,](?:${RANGES}|closed)`, 'gy'),
  new RegExp(`${SEPARATOR}(?:${RANGES}|closed)[ ,]?${DAYS}`, 'gy'),
];

function normaliseText(text: string): string {
  return NORMALISATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.trim().toLowerCase(),
  );
}

function expandDaySpan(span: string): number[] {
  const firstIndex = DAY_SYMBOLS.indexOf(span.slice(0, 1));
  const lastIndex = DAY_SYMBOLS.indexOf(span.slice(-1));
  const length = ((lastIndex - firstIndex + 7) % 7) + 1;
  return Array.from({ length }, (_, offset) => ((firstIndex + offset) % 7) + 1);
}

function parseRule({ groups = {} }: RegExpExecArray): HoursRule | null {
  const { days = '', ranges: rangesText = '', separator } = groups;
  const ranges = (rangesText.match(TIME_RANGE) ?? []).map(parseTimeRange);
  if (!ranges.every((range) => range !== null)) return null;
  const weekdays = days.split(',').flatMap(expandDaySpan);
  return { weekdays, ranges, followsSemicolon: separator === ';' };
}

function parseRules(text: string): HoursRule[] | null {
  for (const form of RULE_FORMS) {
    const matches = [...text.matchAll(form)];
    if (matches.map(([ruleText]) => ruleText).join('') !== text) continue;
    const rules = matches.map(parseRule);
    return rules.every((rule) => rule !== null) ? rules : null;
  }
  return null;
}

/** Joins ranges that touch. Returns null if two overlap, since one may replace the other. */
function mergeRanges(ranges: TimeRange[]): TimeRange[] | null {
  const merged: TimeRange[] = [];
  for (const range of ranges.toSorted((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && range.start < previous.end) return null;
    if (previous?.end === range.start) previous.end = range.end;
    else merged.push({ ...range });
  }
  return merged;
}

function resolveDayRanges(rules: HoursRule[], weekday: number): TimeRange[] | null {
  const isApplicable = (rule: HoursRule): boolean => rule.weekdays.includes(weekday);
  const dayRules = rules.filter(isApplicable);
  if (dayRules.at(-1)?.ranges.length === 0) return [];
  if (dayRules.some(({ ranges }) => ranges.length === 0)) return null;
  // After a semicolon, a rule replaces earlier hours in OpenStreetMap notation but adds in prose.
  const laterRules = rules.slice(
    rules.findIndex(isApplicable) + 1,
    rules.findLastIndex(isApplicable) + 1,
  );
  if (laterRules.some(({ followsSemicolon }) => followsSemicolon)) return null;
  return mergeRanges(dayRules.flatMap(({ ranges }) => ranges));
}

/** Reads English or German office hours. Returns null unless all of `text` has one meaning. */
export function parseWeeklyHours(text: string): WeeklyHours | null {
  const rules = parseRules(normaliseText(text));
  if (!rules) return null;
  const weeklyHours: WeeklyHours = [];
  for (let weekday = 1; weekday <= 7; weekday += 1) {
    const ranges = resolveDayRanges(rules, weekday);
    if (!ranges) return null;
    for (const { start, end } of ranges) {
      weeklyHours.push({ weekday, opensAt: formatMinutes(start), closesAt: formatMinutes(end) });
    }
  }
  return weeklyHours.length > 0 ? weeklyHours : null;
}
