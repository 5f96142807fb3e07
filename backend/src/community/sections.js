import {
  answerSchema,
  applicationSchema,
  cityKey,
  facilitySchema,
  jobSchema,
  questionSchema,
} from '@drug-directory/core/community';
import { z } from 'zod';
import { idParams } from '../http/schemas.js';
import { notAVacancy } from './refusals.js';

const id = idParams.shape.id;
const openOrClosed = z.enum(['open', 'closed']);
const facilityStatus = z.enum(['pending', 'approved', 'rejected']);
const city = facilitySchema.shape.city.transform(cityKey);
const count = z.number().int();

/**
 * What differs between the five kinds of post, by the name of their route.
 * `fields` are written by the author, who may also set `ownStatus`. `shown` is what an answer adds to them.
 * A section with a `parent` holds replies, which name their post in `parent.key`.
 */
export const SECTIONS = {
  questions: {
    fields: questionSchema,
    firstStatus: 'open',
    ownStatus: openOrClosed,
    shown: { status: z.enum(['open', 'answered', 'closed']), answerCount: count },
  },
  answers: {
    fields: answerSchema,
    parent: { key: 'questionId', section: 'questions' },
    filters: { questionId: id },
    direction: 'asc',
    shown: { questionId: id },
  },
  facilities: {
    fields: facilitySchema,
    firstStatus: 'pending',
    reviewedAfterEdit: true,
    filters: { city: city.optional(), type: facilitySchema.shape.type.optional(), status: facilityStatus.optional() },
    shown: { status: facilityStatus, phone: z.string() },
  },
  jobs: {
    fields: jobSchema,
    firstStatus: 'open',
    ownStatus: openOrClosed,
    filters: { city: city.optional(), kind: jobSchema.shape.kind.optional(), status: openOrClosed.optional() },
    shown: { status: openOrClosed },
  },
  applications: {
    fields: applicationSchema,
    readAccess: 'signedIn',
    parent: {
      key: 'jobId',
      section: 'jobs',
      check(job, user) {
        if (job.kind !== 'vacancy' || job.userId === user.id) throw notAVacancy();
      },
    },
    filters: { jobId: id.optional().describe("Without it, the list holds the caller's own applications.") },
    shown: { jobId: id, jobTitle: z.string() },
  },
};

/** A post of `section` as it is sent. Nothing outside this shape leaves the server. */
export const shownPost = (section) =>
  SECTIONS[section].fields.extend({
    id,
    section: z.literal(section),
    userId: id,
    authorName: z.string(),
    hidden: z.boolean(),
    createdAt: z.string(),
    updatedAt: z.string(),
    ...SECTIONS[section].shown,
  });
