import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, EmptyState, GroupedRow, GroupLabel, ScreenList } from '../../components';
import { spacing } from '../../constants/theme';
import MatchQuestionRow from './MatchQuestionRow';
import OutcomeRow from './OutcomeRow';
import StatusTiles from './StatusTiles';

// The preview opens on the first of these that has items.
const SECTION_PRIORITY = ['questions', 'invalid', 'new', 'updated', 'duplicate'];

/** The counts of `plan`, and the rows or questions behind one of them. `children` go under the counts. */
export default function PreviewList({ flow, plan, onQuestionPress, children }) {
  const { t } = useTranslation('importExport');
  const { outcomesByStatus, questions } = plan;
  const itemsBySection = { ...outcomesByStatus, questions };
  const [section, setSection] = useState(
    SECTION_PRIORITY.find((name) => itemsBySection[name].length > 0) ?? 'new',
  );
  const items = itemsBySection[section];
  const isQuestionSection = section === 'questions';

  function renderItem({ item, index }) {
    return (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {isQuestionSection ? (
          <MatchQuestionRow question={item} onPress={() => onQuestionPress(item)} />
        ) : (
          <OutcomeRow flow={flow} outcome={item} />
        )}
      </GroupedRow>
    );
  }

  const header = (
    <View style={styles.header}>
      <StatusTiles outcomesByStatus={outcomesByStatus} selectedStatus={section} onSelect={setSection} />
      {children}
      {questions.length > 0 && !isQuestionSection && (
        <Banner
          icon="help-circle-outline"
          text={t('questions.banner', { count: questions.length })}
          onPress={() => setSection('questions')}
        />
      )}
      {items.length > 0 && (
        <View>
          <GroupLabel label={t(`sections.${section}.title`)} />
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t(`sections.${section}.hint`)}
          </AppText>
        </View>
      )}
    </View>
  );

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key ?? String(item.rowNumber)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="file-tray-outline"
          title={t('preview.emptySection.title')}
          message={t('preview.emptySection.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingBottom: spacing.md },
  hint: { paddingHorizontal: spacing.xs },
});
