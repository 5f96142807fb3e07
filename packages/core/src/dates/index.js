import moment from 'moment';
import { instantOf, YEMEN_UTC_OFFSET_MINUTES } from '../days/index.js';

const STALE_AFTER_MS = moment.duration(365, 'days').asMilliseconds();

/** Both dates count, so that fixing a leaflet does not hide an old price. */
export const isStale = ({ modifiedAt, priceUpdatedAt }, now = Date.now()) =>
  [modifiedAt, priceUpdatedAt].some((date) => Boolean(date) && now - Date.parse(date) > STALE_AFTER_MS);

export const isoOf = (time) => new Date(time).toISOString();

/** The last instant of a day such as `2026-03-05` in Yemen. */
export const endOfDay = (day) => moment(instantOf(day)).utcOffset(YEMEN_UTC_OFFSET_MINUTES).endOf('day').toISOString();
