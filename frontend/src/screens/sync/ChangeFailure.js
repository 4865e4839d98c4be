import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button } from '../../components';
import { spacing } from '../../constants/theme';
import { useConfirm } from '../../hooks/useConfirm';
import { useRecord } from '../../hooks/useRecord';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSyncActions } from '../../hooks/useSyncActions';
import { useRequestWithSnackbar } from '../shared/useRequestWithSnackbar';
import { CHANGE_ENTITIES, getEditParams } from './changeEntities';
import { useDiscardMessage } from './useDiscardMessage';

function getReasonText({ code, field }, t) {
  const detail = t([`fields.${field}`, 'fields.unknown']);
  return t([`reasons.${code}`, 'reasons.unknown'], { detail });
}

/** Why the server rejected `change`, with Edit, Retry and Discard. */
export default function ChangeFailure({ change }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { retryChange, discardChange } = useSyncActions();
  const { id, entity, payload, error } = change;
  const record = useRecord(entity, payload.id);
  const discardMessage = useDiscardMessage(change);
  const { routeName } = CHANGE_ENTITIES[entity];

  const retryRequest = useRequestWithSnackbar(async () => {
    await retryChange(id);
    showSnackbar({ message: t('retried') });
  });

  const discardRequest = useRequestWithSnackbar(async () => {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: discardMessage,
      confirmLabel: t('discard.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardChange(id);
      showSnackbar({ message: t('discard.done') });
    }
  });

  return (
    <View style={styles.container}>
      <Banner tone="red" icon="alert-circle-outline" text={getReasonText(error, t)} />
      <View style={styles.actions}>
        {routeName && record && (
          <Button
            variant="text"
            label={t('common:edit')}
            onPress={() => navigation.navigate(routeName, getEditParams(entity, record))}
          />
        )}
        <Button variant="text" label={t('common:retry')} onPress={retryRequest.send} />
        <Button variant="text" color="error" label={t('discard.label')} onPress={discardRequest.send} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginHorizontal: -spacing.md,
  },
});
