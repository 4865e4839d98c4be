import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';
import { useArchiveActions } from './useArchiveActions';

export default function ProductMenu({ isVisible, product, onClose }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const { archiveProduct, restoreProduct } = useArchiveActions(product);

  const logUseAction = {
    icon: 'cafe-outline',
    label: t('consumption:logUse'),
    subtitle: t('consumption:logUseHint'),
    onPress: () => navigation.navigate('ConsumptionForm', { draft: { productId: product.id } }),
  };
  const archiveAction = {
    icon: 'archive-outline',
    tone: 'gray',
    label: t('archive.action'),
    subtitle: t('archive.hint'),
    onPress: archiveProduct,
  };
  const restoreAction = { icon: 'arrow-undo-outline', label: t('archive.restore'), onPress: restoreProduct };

  return (
    <ActionSheet
      isVisible={isVisible}
      title={product.name}
      actions={[logUseAction, product.archivedAt ? restoreAction : archiveAction]}
      onClose={onClose}
    />
  );
}
