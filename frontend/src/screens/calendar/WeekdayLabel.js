import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../utils/text';

/** The short weekday name of `date`. Seven fit across the narrowest phone. */
export default function WeekdayLabel({ date, color = 'onPrimary' }) {
  const { formatShortWeekday } = useFormatters();

  return (
    <AppText variant="caption" color={color} align="center" maxFontSizeMultiplier={1.3}>
      {capitalizeText(formatShortWeekday(date))}
    </AppText>
  );
}
