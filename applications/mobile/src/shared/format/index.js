import { dayOf } from '@drug-directory/core/dates';
import { formatRials, groupThousands } from '@drug-directory/core/money';
import { useUiLanguage } from '@shared/settings';
import { commonT } from '@shared/translations';
import moment from 'moment';

const MONTHS = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  ar: 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' '),
};

function age(instant) {
  const [today, then] = [Date.now(), instant].map((time) => moment.utc(Date.parse(dayOf(time))));
  const unit = ['years', 'months', 'days'].find((candidate) => today.diff(then, candidate) >= 1);
  return unit ? commonT(`age.${unit}`, { count: today.diff(then, unit) }) : commonT('age.today');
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
