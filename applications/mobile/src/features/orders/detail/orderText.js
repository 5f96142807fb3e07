import { nameOf, tradeNameOf } from '@drug-directory/core/catalogue';
import { factsOf } from '@features/product';
import { joined } from '@shared/translations';

/** One agent's lines as plain text. It holds no price, since the agent is not the subscriber. */
export function orderText(order, { agency, lines }, { t, language, nameLanguage }) {
  const items = lines.map(({ product, qty, priority, ordered }, index) => {
    const amount = [t('qty', { qty }), priority === 'urgent' && t('priorities.urgent'), ordered && t('alreadyOrdered')];
    const name = joined([tradeNameOf(product, nameLanguage)], language);
    return [`${index + 1}) ${name}`, factsOf(product, language), joined(amount, language)].filter(Boolean).join('\n');
  });
  const heading = [order.title, agency && nameOf(agency, language)].filter(Boolean).join('\n');
  return [heading, ...items].join('\n\n');
}
