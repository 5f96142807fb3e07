export { TabFrame as default } from '@shared/frame';
