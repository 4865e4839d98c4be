import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import MonthSelector from '../shared/MonthSelector';

/** A MonthSelector that is centered under the title of a ScreenHeader. */
export default function HeaderMonthSelector({ month, onChange }) {
  return <MonthSelector month={month} onChange={onChange} style={styles.selector} />;
}

const styles = StyleSheet.create({
  selector: { alignSelf: 'center', minWidth: 260, marginVertical: -spacing.cardGap },
});
