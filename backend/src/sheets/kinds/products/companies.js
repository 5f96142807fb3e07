import { nameKey } from '@drug-directory/core/text';
import { bothNames } from '../../cells/scripts.js';

/** Resolves cells to agencies or makers. A list names the same few again and again, so each cell is read once. */
export function companiesOf(records) {
  const read = new Map();

  function entryOf(main, arabic) {
    const cell = arabic ? `${main}\n${arabic}` : main;
    let entry = read.get(cell);
    if (!entry) {
      const { en: nameEn, ar: nameAr } = bothNames(main, arabic);
      const id = records.find({ nameEn, nameAr })?.id;
      entry = { nameEn, nameAr, isStored: Boolean(id), key: id ?? `new ${nameKey(nameEn ?? nameAr)}`, record: null };
      read.set(cell, entry);
    }
    return entry;
  }

  /** A blank gives null, and a column that the sheet lacks undefined. */
  const ifNamed = (resolve) => (main, arabic, country) => {
    if (main || arabic) return resolve(entryOf(main, arabic), country);
    return main === undefined && arabic === undefined ? undefined : null;
  };

  return {
    isStored: (name) => entryOf(name).isStored,
    /** The company's id if it is stored, else a key of its name. It adds nothing, since the row may yet be rejected. */
    keyOf: ifNamed(({ key }) => key),
    /** The company's id. One that is new is added. */
    idOf: ifNamed((entry, country) => {
      const { nameEn, nameAr, record } = entry;
      if (!record || (country && !record.country)) entry.record = records.named({ nameEn, nameAr, country });
      return entry.record.id;
    }),
  };
}
