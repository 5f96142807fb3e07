import { randomUUID } from 'node:crypto';
import { REPORT_TABLES } from '@drug-directory/core/reports';
import { readRecord } from '../catalogue/tables.js';
import { readPage } from '../http/paging.js';
import { notFound, Refusal } from '../http/refusals.js';

const unknownTarget = () =>
  new Refusal(422, 'unknown_target', {
    en: 'What this report is about is not in the directory.',
    ar: 'العنصر الذي يخصه هذا البلاغ غير موجود في الدليل.',
  });

/** A report whose id is known has arrived before, and is left as it is. */
export async function addReport(db, { id = randomUUID(), ...report }, user) {
  const table = REPORT_TABLES[report.targetType];
  if (table && !(await readRecord(db, table, report.targetId))) throw unknownTarget();
  await db
    .insertInto('errorReports')
    .values({ ...report, id, userId: user?.id ?? null, status: 'open', createdAt: new Date().toISOString() })
    .onConflict((on) => on.column('id').doNothing())
    .execute();
  return { id };
}

export function listReports(db, { status, ...page }) {
  const reports = db
    .selectFrom('errorReports')
    .leftJoin('users', 'users.id', 'errorReports.userId')
    .selectAll('errorReports')
    .select('users.displayName as reporterName')
    .where('errorReports.status', '=', status);
  return readPage(reports, page, { table: 'errorReports' });
}

export const setReportStatus = (db, id, status) =>
  db
    .updateTable('errorReports')
    .set({ status })
    .where('id', '=', id)
    .returning(['id', 'status'])
    .executeTakeFirstOrThrow(notFound);
