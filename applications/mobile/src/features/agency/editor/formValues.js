import { formatRials, parseRials } from '@drug-directory/core/money';
import { z } from 'zod';

/** The fields that link to a company, with that company's table. */
export const LINKED_TABLES = { agencyId: 'agencies', manufacturerId: 'manufacturers' };

export function toFormValue(field, value) {
  if (value === null) return '';
  return field === 'price' ? formatRials(value) : value;
}

function fromFormValue(field, typed) {
  if (typeof typed === 'string' && typed.trim() === '') return null;
  return field === 'price' ? (parseRials(typed) ?? NaN) : typed;
}

const mapFields = (fields, valueOf) => Object.fromEntries(Object.keys(fields).map((field) => [field, valueOf(field)]));

export const formValuesOf = (fields, record) => mapFields(fields, (field) => toFormValue(field, record[field]));

/** The server's own rules, over typed text. What the record lacks may stay unknown. */
export const formSchemaOf = (fields, record) =>
  z.object(
    mapFields(fields, (field) =>
      z.preprocess(
        (typed) => fromFormValue(field, typed),
        record[field] === null ? fields[field].nullable() : fields[field],
      ),
    ),
  );

export const changedFields = (fields, before, after) =>
  Object.keys(fields).filter((field) => before[field] !== after[field]);
