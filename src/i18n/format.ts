import type { Language } from '@dilasa/core/people';
import {
  DAY,
  dayOf,
  daysBetween,
  elapsed,
  getTimeOfDay,
  HOUR,
  MINUTE,
  type Moment,
} from '@dilasa/core/time';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from './format-number';
import { i18n } from './i18n';
import { shortName } from './names';

const LOCALES = { en: enIN, hi };

// date-fns formats a Date in the device's time zone, so the programme's date and time are copied
// into local Dates. They are separate because a daylight saving transition can skip a local hour.
const toLocalDate = (moment: Moment) => new Date(`${dayOf(moment)}T12:00:00`);

function toLocalTime(moment: Moment) {
  const { hour, minute } = getTimeOfDay(moment);
  return new Date(2000, 0, 1, hour, minute);
}

export function partOfDay(moment: Moment) {
  const { hour } = getTimeOfDay(moment);
  if (hour < 4 || hour >= 20) return 'night';
  if (hour < 12) return 'morning';
  return hour < 16 ? 'afternoon' : 'evening';
}

/** Dates and times are the programme's, wherever the phone is. A `Day` is a `Moment` too. */
export function createFormat(language: Language) {
  const t = i18n.getFixedT(language);
  const options = { locale: LOCALES[language] };
  const formatDate = (moment: Moment, pattern: string) =>
    format(toLocalDate(moment), pattern, options);

  const time = (moment: Moment) =>
    format(toLocalTime(moment), t(`format.time.${partOfDay(moment)}`), options);
  const date = (moment: Moment) => formatDate(moment, t('format.date'));
  const fullDate = (moment: Moment) => formatDate(moment, t('format.fullDate'));

  function day(moment: Moment, now: Moment) {
    const [today, then] = [dayOf(now), dayOf(moment)];
    const near = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, then) + 1];
    if (near) return t(`format.${near}`);
    return today.slice(0, 4) === then.slice(0, 4) ? date(moment) : fullDate(moment);
  }

  function duration(span: number) {
    if (span >= DAY) return t('format.days', { count: Math.floor(span / DAY) });
    if (span >= HOUR) return t('format.hours', { count: Math.floor(span / HOUR) });
    return t('format.minutes', { count: Math.floor(span / MINUTE) });
  }

  function list(items: readonly string[]) {
    if (items.length < 2) return items.join('');
    return t('format.list', { others: items.slice(0, -1).join(', '), last: items.at(-1) });
  }

  return {
    /** `1,00,000` */
    number: formatNumber,
    /** `8:42 am` */
    time,
    /** `7 Jan` */
    date,
    /** `7 Jan 2027` */
    fullDate,
    /** `Thu 7 Jan` */
    weekdayDate: (moment: Moment) => formatDate(moment, t('format.weekdayDate')),
    /** `Thu` */
    weekday: (moment: Moment) => formatDate(moment, 'EEE'),
    /** `January` */
    month: (moment: Moment) => formatDate(moment, 'MMMM'),
    /** `Today`, `Yesterday`, `7 Jan` */
    day,
    /** `8:42`, for use under a heading that names the part of the day. */
    timeWithoutPeriod: (moment: Moment) => format(toLocalTime(moment), 'h:mm', options),
    /** `Today, 8:42 am` */
    dayTime: (moment: Moment, now: Moment) => `${day(moment, now)}, ${time(moment)}`,
    /** `15 min`, from milliseconds */
    duration,
    /** `now`, `2 h` */
    age(moment: Moment, now: Moment) {
      const span = elapsed(moment, now);
      return span < MINUTE ? t('format.now') : duration(span);
    },
    /** `just now`, `2 h ago` */
    ago(moment: Moment, now: Moment) {
      const span = elapsed(moment, now);
      return span < MINUTE ? t('format.justNow') : t('format.ago', { duration: duration(span) });
    },
    /** `a, b and c` */
    list,
    shortName,
    /** `Dr. Iyer and Anita` */
    names: (people: readonly { name: string }[]) => list(people.map(({ name }) => shortName(name))),
  };
}

export type Format = ReturnType<typeof createFormat>;

/** The language on screen, which follows the preference once its dictionary has loaded. */
export const useLanguage = (): Language => (useTranslation().i18n.language === 'hi' ? 'hi' : 'en');

export function useFormat(): Format {
  const language = useLanguage();
  return useMemo(() => createFormat(language), [language]);
}
