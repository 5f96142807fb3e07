export { CorrectAgencyScreen as default } from '@features/staff';
