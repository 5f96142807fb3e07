import ar from './ar';
import en from './en';
import { isolate, joined, registerStrings } from './i18n';

export { isolate, joined, registerStrings };

export const { useT: useCommonT, t: commonT } = registerStrings('common', { en, ar });
