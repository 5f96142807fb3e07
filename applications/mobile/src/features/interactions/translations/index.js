import { registerStrings } from '@shared/translations';
import ar from './ar';
import en from './en';

export const { useT } = registerStrings('interactions', { en, ar });
