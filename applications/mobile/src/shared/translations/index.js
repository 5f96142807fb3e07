import ar from './ar';
import en from './en';
import { isolate, registerStrings } from './i18n';

export { isolate, registerStrings };

export const { useT: useCommonT, t: commonT } = registerStrings('common', { en, ar });
