import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader, ScreenScrollView } from '../../components';

/** Replaces a screen whose record no longer exists. `onBack` defaults to going back. */
export default function DeletedRecordScreen({ title, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = onBack ?? navigation.goBack;

  return (
    <Screen>
      <ScreenHeader title={title} onBack={goBack} />
      <ScreenScrollView>
        <EmptyState
          icon="trash-outline"
          title={t('deletedRecord.title')}
          message={t('deletedRecord.message')}
          action={{ label: t('deletedRecord.action'), onPress: () => goBack() }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
