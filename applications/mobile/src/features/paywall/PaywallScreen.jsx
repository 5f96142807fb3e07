import { ContactCard, PlanCard } from '@features/settings';
import { mdiAlertCircleOutline, mdiCheck, mdiInformationOutline, mdiTestTube } from '@mdi/js';
import { useServerInfo } from '@shared/api';
import { Button, Card, errorMessage, Icon, Notice, Screen, Text, toast, useLeaveWhen, View } from '@shared/components';
import { useSession } from '@shared/session';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { buyPlan, restorePurchases, useBilling } from './billing';
import { Plans } from './Plans';
import { useT } from './translations';

const BENEFITS = ['prices', 'leaflets', 'orders', 'noAds'];

function Benefits() {
  const t = useT();
  return (
    <Card>
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2">
          <Icon path={mdiCheck} size={20} tone="success" />
          <Text className="flex-1">{t(`benefits.${benefit}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

/** By a purchase, or by signing in to an account that has a plan. */
function useBecamePaid() {
  const { ready, paid } = useSession();
  const [wasFree, setWasFree] = useState(false);
  if (ready && !paid && !wasFree) setWasFree(true);
  return wasFree && paid;
}

export function PaywallScreen() {
  const t = useT();
  const billing = useBilling();
  const { demo } = useServerInfo();
  const { user, paid } = useSession();
  useLeaveWhen(useBecamePaid());
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: ({ planId }) => (planId ? buyPlan(billing, planId) : restorePurchases(billing)),
    onSuccess: (unlocked) => unlocked && toast(t('unlocked')),
  });

  // A purchase belongs to an account, so there must be one first.
  const start = (planId) => (user ? mutate({ planId }) : router.navigate('/sign-in'));

  const footer = !paid && (
    <>
      {error && <Notice role="alert" icon={mdiAlertCircleOutline} tone="danger" message={errorMessage(error)} />}
      <Button
        variant="secondary"
        title={t(user ? 'restore' : 'signInToRestore')}
        loading={isPending && !variables.planId}
        disabled={isPending}
        onPress={() => start(null)}
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      {paid && <PlanCard />}
      <Benefits />
      {!paid && billing && (
        <>
          {demo && <Notice icon={mdiTestTube} tone="warning" message={t('demo')} />}
          <Plans billing={billing} buyingId={isPending && variables.planId} disabled={isPending} onBuy={start} />
          <Text variant="caption" tone="muted" className="px-1">
            {t('renewal')}
          </Text>
        </>
      )}
      {!paid && !billing && (
        <>
          <Notice icon={mdiInformationOutline} message={t('noStore')} />
          <ContactCard />
        </>
      )}
      <View className="flex-row flex-wrap justify-center">
        <Button variant="text" title={t('terms')} onPress={() => router.navigate('/settings/terms')} />
        <Button variant="text" title={t('privacy')} onPress={() => router.navigate('/settings/privacy')} />
      </View>
    </Screen>
  );
}
