import { z } from 'zod';
import { phoneSchema } from '../accounts/index.js';
import { MAX_QUESTION_PHOTOS, photoUrlSchema } from './photos.js';

export const FACILITY_TYPES = ['pharmacy', 'clinic', 'hospital', 'lab', 'store'];
export const JOB_KINDS = ['vacancy', 'seeking'];

const postText = z.string().trim().min(10).max(2000);
const line = z.string().trim().min(2).max(120);
const degrees = (limit) => z.number().min(-limit).max(limit).nullish();

export const questionSchema = z.object({
  text: postText,
  photoUrls: z.array(photoUrlSchema).max(MAX_QUESTION_PHOTOS).optional(),
});

export const answerSchema = z.object({ text: postText });

export const facilitySchema = z.object({
  name: line,
  type: z.enum(FACILITY_TYPES),
  city: line,
  phone: phoneSchema,
  lat: degrees(90),
  lng: degrees(180),
});

export const jobSchema = z.object({ kind: z.enum(JOB_KINDS), title: line, city: line, body: postText, contact: line });

export const applicationSchema = z.object({ message: postText, cvPhotoUrl: photoUrlSchema.nullish() });
