import { useTranslation } from 'react-i18next';

import { Button, ScreenFooter } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useShareText } from '../shared/useShareText';

/** @param {import('../../domain/toOrder').OrderItem[]} props.items Shared as one line of text each. */
export default function ShareOrderFooter({ items }) {
  const { t } = useTranslation('inventory');
  const { formatLongDate } = useFormatters();
  const today = useToday();
  const shareText = useShareText();

  function formatLine({ product: { name, sku }, orderCount }) {
    return t(sku ? 'order.lineWithSku' : 'order.line', { count: orderCount, name, sku });
  }

  function handleShare() {
    const lines = [t('order.heading', { date: formatLongDate(today) }), ...items.map(formatLine)];
    return shareText(lines.join('\n'), t('order.shareFailed'));
  }

  return (
    <ScreenFooter>
      <Button icon="share-outline" label={t('order.share')} onPress={handleShare} />
    </ScreenFooter>
  );
}
