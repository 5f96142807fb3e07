import { mdiHandshakeOutline } from '@mdi/js';
import { api } from '@shared/api';
import { Button, EmptyState, toastError } from '@shared/components';
import { createStoredState } from '@shared/storage';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useT } from '../translations';

const useAcceptedBy = createStoredState('terms-accepted', {});

export const useTermsAccepted = (userId) => useAcceptedBy((users) => Boolean(users[userId]));

/** Asks an account, once on each device, to accept the terms. The server keeps the first date. */
export function TermsQuestion({ userId }) {
  const t = useT();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.put('/terms-acceptance', {}),
    onSuccess: () => useAcceptedBy.setState({ [userId]: true }),
    onError: toastError,
  });
  const accept = { title: t('terms.accept'), loading: isPending, onPress: () => mutate() };
  return (
    <EmptyState icon={mdiHandshakeOutline} title={t('terms.title')} message={t('terms.message')} action={accept}>
      <Button variant="text" title={t('terms.read')} onPress={() => router.navigate('/settings/terms')} />
    </EmptyState>
  );
}
