export { AgencyProductScreen as default } from '@features/agency';
