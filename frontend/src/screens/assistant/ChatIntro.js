import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, GroupLabel, ListRow, RowGroup, ScreenScrollView } from '../../components';
import { spacing, typography } from '../../constants/theme';
import { getExampleNames } from '../../domain/chatExamples';
import { useBusiness } from '../../hooks/useBusiness';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useIsTallWindow } from '../shared/useIsTallWindow';
import ActionIcon from './actions/ActionIcon';
import { ACTION_TYPES } from './actions/actionTypes';
import { useUnavailableReason } from './useUnavailableReason';

/** The empty chat. Pressing an example passes its text to `onSend`. */
export default function ChatIntro({ onSend }) {
  const { t } = useTranslation('assistant');
  const { assistantName } = useBusiness();
  const records = useRecords();
  const today = useToday();
  const isTallWindow = useIsTallWindow();
  const isUnavailable = useUnavailableReason() !== null;
  const { contactName = t('examples.defaultContactName'), productName = t('examples.defaultProductName') } =
    getExampleNames(records, today);

  function renderExample(type) {
    const text = t(`examples.${type}`, { contactName, productName });
    return (
      <ListRow
        key={type}
        leading={<ActionIcon type={type} />}
        title={text}
        titleStyle={typography.body}
        chevron="forward"
        isDisabled={isUnavailable}
        onPress={() => onSend(text)}
      />
    );
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        {isTallWindow && <Avatar icon="sparkles" tone="orange" size={88} />}
        <AppText role="heading" variant="title" align="center">
          {t('intro.title', { assistantName })}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('intro.message')}
        </AppText>
      </View>
      {isTallWindow && <GroupLabel label={t('intro.examplesLabel')} />}
      <RowGroup>{Object.keys(ACTION_TYPES).map(renderExample)}</RowGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.md },
  greeting: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
});
