import { useTranslation } from 'react-i18next';

import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDayText } from '../useDayText';
import FieldRow from './FieldRow';

/**
 * @param {'date'|'time'} props.mode Also the field name.
 * @param {object} props.proposal The result of useProposal.
 */
export default function DateTimeRow({ mode, proposal }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const describeDay = useDayText();
  const { error, onChange } = proposal.getFieldProps(mode);
  const value = proposal.draft[mode];
  const isStatedValue = Boolean(value) && value === proposal.action[mode];
  const formatValue = mode === 'date' ? describeDay : formatTime;
  const { openPicker, picker } = useDateTimePicker({ mode, title: t(mode), value, onChange });

  return (
    <FieldRow
      label={t(mode)}
      value={value && formatValue(value)}
      placeholder={t('assistant:action.choose')}
      isEditable={!isStatedValue || Boolean(error)}
      error={error}
      onPress={openPicker}
    >
      {picker}
    </FieldRow>
  );
}
