export { ApplyScreen, JobFormScreen } from './FormScreens';
export { JobScreen } from './JobScreen';
export { JobsScreen } from './JobsScreen';
