export { AgencyScreen as default } from '@features/agency';
