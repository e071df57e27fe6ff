import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInMinute,
  minutesInHour,
} from 'date-fns/constants';
import { getWeekStartByRegion } from 'weekstart';
import { getPercent } from '../rules/rates';
import i18n from './i18n';

/** 1970-01-05, the first Monday of the epoch. */
const MONDAY_DAY_NUMBER = 4;

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  short: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  monthWithYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
};

function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return hours === 0
    ? i18n.t('common.durationMinutes', { minutes })
    : i18n.t('common.durationHours', {
        hours,
        minutes: String(minutes).padStart(2, '0'),
      });
}

const formatPercent = percent =>
  percent === null
    ? i18n.t('common.noValue')
    : i18n.t('common.percent', { percent });

/**
 * Returns formatters for the device's locale. Their arguments are day numbers and
 * minutes of the day, which are already local, so all of them format in UTC.
 */
export function createFormat({ languageTag, region, uses24HourClock }) {
  const hourOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const styles = {
    ...DATE_STYLES,
    hour: hourOptions,
    time: { ...hourOptions, minute: '2-digit' },
  };
  const formatters = {};

  function applyStyle(style, wallClockMs) {
    formatters[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...styles[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return formatters[style].format(wallClockMs);
  }

  const formatDay = (dayNumber, style) =>
    applyStyle(style, dayNumber * millisecondsInDay);
  const formatHour = hour =>
    applyStyle('hour', hour * minutesInHour * millisecondsInMinute);

  return {
    // weekstart counts from Sunday, and the app from Monday.
    firstWeekday: (getWeekStartByRegion(region) + daysInWeek - 1) % daysInWeek,
    uses24HourClock,
    formatDay,
    formatDayRange: (firstDay, lastDay, style = 'short') =>
      `${formatDay(firstDay, style)} – ${formatDay(lastDay, style)}`,
    formatWeekday: (weekday, style = 'weekday') =>
      formatDay(MONDAY_DAY_NUMBER + weekday, style),
    formatTime: minuteOfDay =>
      applyStyle('time', minuteOfDay * millisecondsInMinute),
    formatHour,
    formatHourRange: (startHour, endHour) =>
      `${formatHour(startHour)}–${formatHour(endHour)}`,
    formatDuration,
    formatPercent,
    formatRate: completion => formatPercent(getPercent(completion)),
  };
}
