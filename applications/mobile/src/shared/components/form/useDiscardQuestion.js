import { commonT } from '@shared/translations';
import { useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { confirm } from '../Dialog';
import { useBrowserExits } from './useBrowserExits';

export const confirmDiscard = () =>
  confirm({
    title: commonT('discard.title'),
    confirmLabel: commonT('discard.confirm'),
    cancelLabel: commonT('discard.cancel'),
    destructive: true,
  });

export function useDiscardQuestion(form) {
  const navigation = useNavigation();
  const unsaved = useStore(form.store, (state) => !state.isDefaultValue && !state.isSubmitted);
  useBrowserExits(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
