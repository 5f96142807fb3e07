import moment from 'moment';

export const DAY_MS = moment.duration(1, 'day').asMilliseconds();
const STALE_AFTER_MS = 365 * DAY_MS;

/** Yemen keeps UTC+3 all year. */
const YEMEN_UTC_OFFSET_MINUTES = 180;

/** Both dates count, so that fixing a leaflet does not hide an old price. */
export const isStale = ({ modifiedAt, priceUpdatedAt }, now = Date.now()) =>
  [modifiedAt, priceUpdatedAt].some((date) => Boolean(date) && now - Date.parse(date) > STALE_AFTER_MS);

export const isoOf = (time) => new Date(time).toISOString();

/** The calendar day in Yemen, as `2026-03-05`, whatever the interface's language. */
export const dayOf = (instant) =>
  new Date(new Date(instant).getTime() + YEMEN_UTC_OFFSET_MINUTES * 60_000).toISOString().slice(0, 10);

/** The instant that stands for a day such as `2026-03-05`: its midnight in UTC, which is the same day in Yemen. */
export const instantOf = (day) => `${day}T00:00:00.000Z`;

/** The last instant of a day such as `2026-03-05` in Yemen. */
export const endOfDay = (day) => moment(instantOf(day)).utcOffset(YEMEN_UTC_OFFSET_MINUTES).endOf('day').toISOString();
