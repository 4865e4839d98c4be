import AppText from './AppText';
import HeadingRow from './HeadingRow';

/**
 * A bold section heading.
 * @param {string} props.title
 * @param {string} [props.detail] Secondary text at the end.
 * @param {{label: string, onPress: Function}} [props.action]
 */
export default function SectionHeader({ title, ...rowProps }) {
  return (
    <HeadingRow {...rowProps}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
    </HeadingRow>
  );
}
