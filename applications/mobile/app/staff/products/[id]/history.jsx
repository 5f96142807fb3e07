export { HistoryScreen as default } from '@features/staff';
