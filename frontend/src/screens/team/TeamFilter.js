import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components';
import { spacing } from '../../constants/theme';

/**
 * The "All" and "Needs support" chips. `children` go at the end of the row.
 * @param {(isSupportOnly: boolean) => void} props.onChange
 */
export default function TeamFilter({ isSupportOnly, supportCount, onChange, children }) {
  const { t } = useTranslation('team');
  const options = [
    { value: false, label: t('common:all') },
    { value: true, label: t('filter.needsSupport', { partnerCount: supportCount }) },
  ];

  return (
    <View style={styles.row}>
      <ChipGroup
        label={t('filter.label')}
        options={options}
        value={isSupportOnly}
        onChange={onChange}
        style={styles.chips}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its pill.
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs, marginBottom: spacing.xs },
  chips: { flex: 1 },
});
