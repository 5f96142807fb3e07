import { nameKey } from '@drug-directory/core/text';
import { readRecords } from '../../catalogue/tables.js';
import { bothNames } from '../cells/scripts.js';
import { AGENT_WORDINGS } from './products/fields.js';

const fields = {
  agent: { header: 'Agent', wordings: AGENT_WORDINGS, vague: 'name, company, الاسم, الشركة', arabic: 'agentAr' },
  agentAr: { header: 'Agent Arabic' },
  phone: {
    header: 'Phone',
    type: 'code',
    wordings: 'phone number, phone no, telephone, tel, الهاتف, رقم الهاتف, التلفون, رقم التلفون, التليفون',
    vague: 'mobile, mobile number, whatsapp, contact, الجوال, رقم الجوال, الموبايل, واتساب, رقم التواصل',
    unless: '',
  },
  city: { header: 'City', wordings: 'town, المدينة', vague: 'governorate, location, المحافظة, المقر', unless: 'code' },
};

function plan(draft, rows, { tally }) {
  const rowOf = new Map();
  for (const row of rows) {
    const { agent, agentAr, ...details } = row.values;
    const { en, ar } = bothNames(agent, agentAr);
    const [byEnglish, byArabic] = [{ nameEn: en }, { nameAr: ar }].map((name) => draft.agencies.find(name));
    const stored = byEnglish ?? byArabic;
    const isNews = (name) => name && !stored?.formerNames?.some((former) => nameKey(former) === nameKey(name));
    const names = { ...(isNews(en) && { nameEn: en }), ...(isNews(ar) && { nameAr: ar }) };
    if (!en && !ar) tally.reject(row, 'It has no agent.');
    else if (rowOf.has(stored?.id)) tally.rejectRepeat(row, rowOf.get(stored.id), 'agent');
    else if (byEnglish && byArabic && byEnglish.id !== byArabic.id) {
      tally.reject(row, `"${en}" and "${ar}" are stored as two different agents.`);
    } else rowOf.set(tally.save(stored, { ...names, ...details }, draft.agencies.save).id, row);
  }
}

async function records(db) {
  const agencies = await readRecords(db, 'agencies');
  return agencies
    .sort((a, b) => a.id - b.id)
    .map(({ nameEn, nameAr, phone, city }) => ({ agent: nameEn, agentAr: nameAr, phone, city }));
}

export const agenciesSheet = {
  name: 'agencies',
  fields,
  needs: [
    ['agent', 'phone'],
    ['agent', 'city'],
    ['agent', 'agentAr'],
    ['agentAr', 'phone'],
    ['agentAr', 'city'],
  ],
  plan,
  records,
};
