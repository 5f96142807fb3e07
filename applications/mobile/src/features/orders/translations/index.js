import { registerStrings } from '@shared/translations';
import ar from './ar';
import en from './en';

export const { useT, t } = registerStrings('orders', { en, ar });
