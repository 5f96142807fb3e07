import { nameOf } from '@drug-directory/core/catalogue';
import { totalsOf } from '@drug-directory/core/orders';
import { mdiShareVariantOutline } from '@mdi/js';
import { IconButton, Text, toastError, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useSession } from '@shared/session';
import { useNameLanguage, useUiLanguage } from '@shared/settings';
import { shareText } from '@shared/sharing';
import { useT } from '../translations';
import { orderText } from './orderText';
import { caveatsOf, sumText } from './Total';

export function AgentHeading({ order, group }) {
  const t = useT();
  const format = useFormat();
  const paid = useSession((session) => session.paid);
  const [language, nameLanguage] = [useUiLanguage(), useNameLanguage()];
  const agent = group.agency ? nameOf(group.agency, language) : t('unknownAgent');
  const totals = totalsOf(group.lines);

  function send() {
    if (group.lines.some((line) => line.behind)) return toastError(t('cannotSendYet'));
    return shareText(orderText(order, group, { t, language, nameLanguage }));
  }

  return (
    <View className="flex-row items-center gap-2 pb-2 pe-1 ps-4 pt-4">
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="heading">
          {agent}
        </Text>
        {paid && (
          <Text variant="caption" tone="muted">
            {[t('subtotal', { amount: sumText(totals, t, format) }), caveatsOf(totals, t)].filter(Boolean).join('\n')}
          </Text>
        )}
      </View>
      <IconButton icon={mdiShareVariantOutline} label={t('sendTo', { agent })} onPress={send} />
    </View>
  );
}
