export { NotFoundScreen as default } from '@shared/frame';
