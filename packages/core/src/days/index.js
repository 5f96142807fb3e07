// Apart from ../dates, so that a command which only names days starts without loading moment.

export const DAY_MS = 86_400_000;

/** Yemen keeps UTC+3 all year. */
export const YEMEN_UTC_OFFSET_MINUTES = 180;

/** The calendar day in Yemen, as `2026-03-05`, whatever the interface's language. */
export const dayOf = (instant) =>
  new Date(new Date(instant).getTime() + YEMEN_UTC_OFFSET_MINUTES * 60_000).toISOString().slice(0, 10);

/** The instant that stands for a day such as `2026-03-05`: its midnight in UTC, which is the same day in Yemen. */
export const instantOf = (day) => `${day}T00:00:00.000Z`;
