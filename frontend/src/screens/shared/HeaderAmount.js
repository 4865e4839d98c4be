import { View } from 'react-native';

import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

/** The main `amount` of a screen above its `caption`, on a ScreenHeader. */
export default function HeaderAmount({ amount, caption }) {
  const { formatCurrency } = useFormatters();
  const amountText = formatCurrency(amount);

  return (
    <View accessible aria-label={`${amountText}, ${caption}`}>
      <AppText variant="display" color="onPrimary" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {amountText}
      </AppText>
      <AppText variant="label" color="onPrimary" align="center">
        {caption}
      </AppText>
    </View>
  );
}
