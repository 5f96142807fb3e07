import './plainHttp';

export { AppFrame } from './AppFrame';
export { CrashScreen, NotFoundScreen } from './FailureScreens';
export { TabFrame } from './TabFrame';
