import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const WEST_AFRICA_OFFSET_HOURS = 1;

/** Returns a dayjs value whose fields read as West Africa Time, which has no daylight saving. */
export function getWestAfricaClock(time = Date.now()) {
  return dayjs.utc(time).add(WEST_AFRICA_OFFSET_HOURS, 'hour');
}

/** Formats as "23 Dec 2026". */
export function formatDate(time) {
  return getWestAfricaClock(time).format('D MMM YYYY');
}

function countCalendarDaysSince(time) {
  return getWestAfricaClock().startOf('day').diff(getWestAfricaClock(time).startOf('day'), 'day');
}

/** Formats as "Today", "Yesterday" or a date. */
export function formatDay(time) {
  return ['Today', 'Yesterday'][countCalendarDaysSince(time)] ?? formatDate(time);
}

/** Formats as "just now", "20 min ago", "3 h ago", "yesterday" or a date. */
export function formatAge(time) {
  const minuteCount = dayjs().diff(time, 'minute');
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  if (minuteCount < 24 * 60) {
    return `${Math.floor(minuteCount / 60)} h ago`;
  }
  return countCalendarDaysSince(time) === 1 ? 'yesterday' : formatDate(time);
}

export function getGreeting() {
  const hour = getWestAfricaClock().hour();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}
