import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components';
import { spacing } from '../../../constants/theme';

export default function ShortageBanner({ productId, availableCount }) {
  const { t } = useTranslation('sales');
  const navigation = useNavigation();

  return (
    <Banner
      tone="red"
      text={t('validation.onlyInStock', { limit: availableCount })}
      actionLabel={t('form.addStock')}
      onPress={() => navigation.navigate('LotForm', { draft: { productId } })}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.xs },
});
