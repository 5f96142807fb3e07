export { CITIES, cityKey, cityLabel } from './cities.js';
export { MAX_PHOTO_BYTES, MAX_QUESTION_PHOTOS, PHOTO_TOO_LARGE, photoIdOf, photoUrlOf } from './photos.js';
export {
  answerSchema,
  applicationSchema,
  FACILITY_TYPES,
  facilitySchema,
  JOB_KINDS,
  jobSchema,
  questionSchema,
} from './schemas.js';
