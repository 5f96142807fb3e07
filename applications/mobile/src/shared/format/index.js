import { DAY_MS, dayOf } from '@drug-directory/core/days';
import { formatRials, groupThousands } from '@drug-directory/core/money';
import { useUiLanguage } from '@shared/settings';
import { commonT } from '@shared/translations';
import moment from 'moment';

const MONTHS = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  ar: 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' '),
};

const SHORTEST_MONTH_DAYS = 28;

function age(instant) {
  const [today, then] = [Date.now(), instant].map((time) => Date.parse(dayOf(time)));
  const days = (today - then) / DAY_MS;
  if (days < 1) return commonT('age.today');
  const months = days < SHORTEST_MONTH_DAYS ? 0 : moment.utc(today).diff(then, 'months');
  if (months === 0) return commonT('age.days', { count: days });
  return months < 12
    ? commonT('age.months', { count: months })
    : commonT('age.years', { count: Math.floor(months / 12) });
}

const formatsIn = (language) => ({
  date(instant) {
    const [year, month, day] = dayOf(instant).split('-').map(Number);
    return `${day} ${MONTHS[language][month - 1]} ${year}`;
  },
  age,
  count: (count) => groupThousands(count),
  price: (minorUnits) => commonT('price', { amount: formatRials(minorUnits) }),
});

const FORMATS = { en: formatsIn('en'), ar: formatsIn('ar') };

/** Digits are Latin in both languages, as they are on packs and price lists. */
export const useFormat = () => FORMATS[useUiLanguage()];
