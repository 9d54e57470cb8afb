import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../locales';

/** Formats an ISO 8601 timestamp as "Today", "Yesterday", "Jan 6" or "Jan 6, 2026". */
export function formatDay(timestamp) {
  const date = parseISO(timestamp);
  if (isToday(date)) return i18n.t('common.today');
  if (isYesterday(date)) return i18n.t('common.yesterday');
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats an ISO 8601 timestamp as "3:12 PM". */
export function formatTime(timestamp) {
  return format(parseISO(timestamp), 'p');
}

/** Formats an ISO 8601 timestamp as "Today, 3:12 PM" or "Jan 6, 3:12 PM". */
export function formatDayAndTime(timestamp) {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

/** Formats an ISO 8601 timestamp as "January 2027". */
export function formatMonth(timestamp) {
  return format(parseISO(timestamp), 'MMMM yyyy');
}
