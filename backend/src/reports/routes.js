import { REPORT_STATUSES, reportSchema } from '@drug-directory/core/reports';
import { z } from 'zod';
import { pageOf, pageQuery } from '../http/paging.js';
import { Refusal } from '../http/refusals.js';
import { idParams, textOrNull } from '../http/schemas.js';
import { addReport, listReports, setReportStatus } from './reports.js';

const status = z.enum(REPORT_STATUSES);

const listedReport = z.object({
  id: z.string(),
  targetType: z.string(),
  targetId: textOrNull,
  field: textOrNull,
  missingName: textOrNull,
  comment: z.string(),
  status,
  createdAt: z.string(),
  reporterName: textOrNull,
});

// A whole mobile carrier can stand behind one address, so it gets more than one user does.
const rateLimit = {
  timeWindow: '1 hour',
  max: ({ user }) => (user ? 200 : 600),
  keyGenerator: ({ user, ip }) => user?.id ?? ip,
  errorResponseBuilder: () =>
    new Refusal(429, 'too_many_requests', {
      en: 'Too many reports. Try again in an hour.',
      ar: 'البلاغات كثيرة. حاول مجددًا بعد ساعة.',
    }),
};

export default async function reportRoutes(app) {
  app.post(
    '/error-reports',
    {
      config: { access: 'anyone', rateLimit },
      schema: {
        summary: 'Report an error or a missing product',
        body: reportSchema,
        response: { 201: z.object({ id: z.string() }) },
      },
    },
    async ({ body, user }, reply) => reply.code(201).send(await addReport(app.db, body, user)),
  );

  app.get(
    '/staff/error-reports',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'The error reports of one status, newest first',
        querystring: pageQuery.extend({ status: status.default('open') }),
        response: { 200: pageOf(listedReport) },
      },
    },
    ({ query }) => listReports(app.db, query),
  );

  app.patch(
    '/staff/error-reports/:id',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Mark an error report fixed or rejected, or open it again',
        params: idParams,
        body: z.strictObject({ status }),
        response: { 200: z.object({ id: z.string(), status }) },
      },
    },
    ({ params, body }) => setReportStatus(app.db, params.id, body.status),
  );
}
