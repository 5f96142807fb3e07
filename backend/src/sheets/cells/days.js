import { DAY_MS, dayOf } from '@drug-directory/core/days';
import { fold, tidy } from '@drug-directory/core/text';
import { InputError } from '../../inputError.js';
import { NO_VALUE, quoted, textOf, Unreadable } from './cell.js';

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const EARLIEST_DAY = '1980-01-01';
// A list may take effect next month. A mistyped year would shut out every later price.
const MAX_DAYS_AHEAD = 31;
const MAX_LENGTH = 60;
const MONTHS = [
  'jan(?:uary)?|يناير|كانون (?:ال)?ثاني',
  'feb(?:ruary)?|فبراير|شباط',
  'mar(?:ch)?|مارس|اذار',
  'apr(?:il)?|ابريل|نيسان',
  'may|مايو|ايار',
  'june?|يوني[وه]|حزيران',
  'july?|يولي[وه]|تموز',
  'aug(?:ust)?|اغسطس|اب',
  'sep(?:t|tember)?|سبتمبر|ايلول',
  'oct(?:ober)?|اكتوبر|تشرين (?:ال)?اول',
  'nov(?:ember)?|نوفمبر|تشرين (?:ال)?ثاني',
  'dec(?:ember)?|ديسمبر|كانون (?:ال)?اول',
].map((names) => new RegExp(`(?<!\\p{L})(?:${names})(?!\\p{L})`, 'u'));
const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|ال(?:سبت|احد|اثنين|ثلاثاء|اربعاء|خميس|جمعه))[,. ]+/;
const TIME = /(?:t|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.?m\.?|[صم]|utc|gmt)?$/;
const ZONED = /^\d{4}-\d\d-\d\d[t ]\d\d:\d\d[:\d.]* ?(?:z|[+-]\d\d:?\d\d)$/;

function calendarDay(year, month, day) {
  if (year.length !== 2 && year.length !== 4) return undefined;
  const text = `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const time = Date.parse(text);
  return time && new Date(time).toISOString().startsWith(text) ? text : undefined;
}

const eitherWay = (day) => ({ dmy: day, mdy: day });

/** Folded text as a day under each order, undefined where it is none. */
function readingsOf(text) {
  if (text.length > MAX_LENGTH) return {};
  if (NO_VALUE.test(text)) return eitherWay(null);
  if (ZONED.test(text)) return eitherWay(Date.parse(text) ? dayOf(Date.parse(text)) : undefined);
  if (/^\d{5}(?:\.\d+)?$/.test(text)) {
    return eitherWay(new Date(SPREADSHEET_EPOCH + Number(text) * DAY_MS).toISOString().slice(0, 10));
  }
  const date = text
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(?<=\d)(?:(?:st|nd|rd|th)\b(?: of)?| ?م$)/g, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const month = MONTHS.findIndex((names) => names.test(date)) + 1;
  const numbers = month ? date.replace(MONTHS[month - 1], ' ') : date;
  const [a, b, c, ...more] = numbers.match(/\d+/g) ?? [];
  if (/[^\d ,./\\-]/.test(numbers) || more.length > 0 || !b || Boolean(month) === Boolean(c)) return {};
  if (month) return eitherWay(a.length === 4 ? calendarDay(a, month, b) : calendarDay(b, month, a));
  if (a.length === 4) return eitherWay(calendarDay(a, b, c));
  return { dmy: calendarDay(c, b, a), mdy: calendarDay(c, a, b) };
}

function orderOf(readings, header) {
  let lead = 0;
  let doubtful;
  for (const [text, { dmy, mdy }] of readings) {
    if (dmy === mdy) continue;
    if (dmy && mdy) doubtful ??= text;
    else lead += dmy ? 1 : -1;
  }
  if (lead !== 0 || !doubtful) return lead < 0 ? 'mdy' : 'dmy';
  throw new InputError(
    `In ${header}, the date ${quoted(doubtful)} could have the day or the month first. ` +
      'Say which: --date-order dmy or --date-order mdy.',
  );
}

function readerOf(cells, place, dateOrder) {
  const readings = new Map([...new Set(cells.map(textOf))].map((text) => [text, readingsOf(fold(tidy(text)))]));
  const order = dateOrder ?? orderOf(readings, place);
  const latest = dayOf(Date.now() + MAX_DAYS_AHEAD * DAY_MS);
  return (cell) => {
    const { [order]: day, dmy, mdy } = readings.get(textOf(cell));
    if (day === undefined) {
      const fault = dmy || mdy ? 'has its day and month in the other order than the rest' : 'is not a date';
      return new Unreadable(`${quoted(cell)} ${fault}`);
    }
    if (day === null || (day >= EARLIEST_DAY && day <= latest)) return day;
    return new Unreadable(`${quoted(cell)} is before 1980 or over ${MAX_DAYS_AHEAD} days ahead`);
  };
}

/** Makes the reader of one column's dates, as days such as `2026-03-05`. */
export const dayReader = ({ header, cells }, { dateOrder }) => readerOf(cells, `the column "${header}"`, dateOrder);

/** The day that a command's option gives. */
export function readDayOption(option, text, { dateOrder }) {
  const day = readerOf([text], option, dateOrder)(text);
  if (typeof day === 'string') return day;
  throw new InputError(`${option}: ${day?.reason ?? 'the date is missing'}. Write it like 2026-03-05.`);
}
