import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, Button, FormLayout, IconTile } from '../../components';
import { spacing } from '../../constants/theme';
import { MAX_COLUMN_COUNT, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/import/importLimits';
import { listRecords } from '../../domain/records';
import { useRecords } from '../../hooks/useRecords';
import ExampleSheet from './ExampleSheet';
import HintRow from './HintRow';
import StepScreen from './StepScreen';
import { APPEARANCE_BY_KIND } from './tileAppearance';
import { usePickSpreadsheet } from './usePickSpreadsheet';

const LIMITS = { megabytes: MAX_FILE_MEGABYTES, rowCount: MAX_ROW_COUNT, columnCount: MAX_COLUMN_COUNT };

export default function FileStep({ flow, onRead }) {
  const { kind } = flow;
  const { t } = useTranslation('importExport');
  const navigation = useNavigation();
  const hasProducts = useRecords((records) => listRecords(records, 'product').length > 0);
  const { pickSpreadsheet, isReading, failure } = usePickSpreadsheet(kind, onRead);

  const footer = (
    <>
      {failure && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          text={t(`fileErrors.${failure.code}`, { ...LIMITS, rowNumber: failure.rowNumber })}
        />
      )}
      <Button
        icon="folder-open-outline"
        label={t(isReading ? 'file.opening' : 'file.choose')}
        isLoading={isReading}
        onPress={pickSpreadsheet}
      />
    </>
  );

  return (
    <StepScreen flow={flow} step="file">
      <FormLayout footer={footer}>
        {kind === 'sales' && !hasProducts && (
          <Banner
            icon="cube-outline"
            text={t('file.productsFirst')}
            onPress={() => navigation.push('FileImport', { kind: 'products' })}
          />
        )}
        <View style={styles.introduction}>
          <IconTile {...APPEARANCE_BY_KIND[kind]} size={64} />
          <AppText role="heading" variant="title" align="center">
            {t(`kinds.${kind}.heading`)}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t(`kinds.${kind}.description`)}
          </AppText>
        </View>
        <ExampleSheet kind={kind} />
        <HintRow icon="document-outline" text={t('file.formatsHint', LIMITS)} />
        <HintRow icon="shuffle-outline" text={t('file.columnsHint')} />
        <HintRow icon="shield-checkmark-outline" text={t('file.safetyHint')} />
      </FormLayout>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
