import { mdiCreditCardOutline, mdiStarOutline } from '@mdi/js';
import { openLink, Rows } from '@shared/components';
import { useFormat } from '@shared/format';
import { useSession } from '@shared/session';
import { useT } from '../translations';
import { useAccount } from './useAccount';

const SUBSCRIPTION_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function usePlanRow() {
  const t = useT();
  const format = useFormat();
  const { user, paid } = useSession();
  const date = user?.entitlementExpires && format.date(user.entitlementExpires);
  return paid
    ? { icon: mdiStarOutline, tone: 'success', title: t('plan.paid'), subtitle: t('plan.until', { date }) }
    : { icon: mdiStarOutline, title: t('plan.free'), subtitle: date ? t('plan.ended', { date }) : t('plan.hint') };
}

/** The user's plan, with a way to cancel it in each store that they have bought from. */
export function PlanCard({ href }) {
  const t = useT();
  const planRow = usePlanRow();
  const stores = useAccount().data?.stores ?? [];
  const storeRows = stores.map(
    (store) =>
      SUBSCRIPTION_PAGES[store] && {
        title: t(`plan.manage.${store}`),
        icon: mdiCreditCardOutline,
        onPress: () => openLink(SUBSCRIPTION_PAGES[store]),
      },
  );
  return <Rows rows={[{ ...planRow, href }, ...storeRows]} />;
}
