import { z } from 'zod';
import { worded } from '../validation/index.js';

export const REPORT_TABLES = { product: 'products', agency: 'agencies', manufacturer: 'manufacturers' };

/** What can be wrong with each kind of target. */
export const REPORT_FIELDS = {
  product: [
    ...['price', 'name', 'scientificName', 'strength', 'form', 'unit', 'pack'],
    ...['agencyId', 'manufacturerId', 'country', 'leafletText', 'other'],
  ],
  agency: ['name', 'phone', 'city', 'other'],
  manufacturer: ['name', 'country', 'other'],
};

export const REPORT_STATUSES = ['open', 'fixed', 'rejected'];

const shared = {
  id: z.uuid().optional().describe('Made on the device, so that a repeated call adds nothing.'),
  comment: z.string().trim().min(10).max(1000),
};

const aboutRecord = (targetType) =>
  z.object({
    ...shared,
    targetType: z.literal(targetType),
    targetId: z.string().min(1).max(64),
    field: z
      .string()
      .refine(
        (field) => REPORT_FIELDS[targetType].includes(field),
        worded({ en: 'Choose what is wrong.', ar: 'اختر المعلومة الخاطئة.' }),
      )
      .describe(`One of ${REPORT_FIELDS[targetType].join(', ')}.`),
  });

export const reportSchema = z.discriminatedUnion('targetType', [
  ...Object.keys(REPORT_FIELDS).map(aboutRecord),
  z.object({ ...shared, targetType: z.literal('missing'), missingName: z.string().trim().min(2).max(100) }),
]);
