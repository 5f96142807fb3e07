import { worded } from '@drug-directory/core/validation';
import { z } from 'zod';
import { idParams } from '../http/schemas.js';
import { editRecord, openRecord } from './editRecord.js';

const NOTHING_TO_CHANGE = { en: 'Give at least one field to change.', ar: 'حدّد حقلًا واحدًا على الأقل لتعديله.' };

const editOf = (fields) =>
  z
    .strictObject({ ...fields, version: z.int().describe('The version that was edited. A newer one gives 409.') })
    .partial()
    .refine((edit) => Object.keys(fields).some((field) => field in edit), worded(NOTHING_TO_CHANGE));

/** Adds the two routes by which one role reads and edits one kind of record. */
export function addEditRoutes(app, path, { access, noun, fields, ...kind }) {
  const options = (summary, schema) => ({
    config: { access },
    schema: { summary, params: idParams, response: { 200: kind.shown }, ...schema },
  });
  app.get(path, options(`Read ${noun} for editing`), ({ params, user }) => openRecord(app.db, kind, params.id, user));
  app.patch(path, options(`Edit ${noun}`, { body: editOf(fields) }), ({ params, user, body }) =>
    editRecord(app.db, kind, params.id, user, body),
  );
}
