import { radii, sizes } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import { selectTone } from './selectTone';
import TintedBox from './TintedBox';

const INITIAL_PATTERN = /[\p{L}\p{N}]/u;

/** Skips lowercase particles, so 'María de los Ángeles' gives 'MÁ'. */
function getInitials(name) {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(INITIAL_PATTERN) ?? []);
  const second = others.find((initial) => initial !== initial.toLowerCase()) ?? others[0] ?? '';
  return `${first}${second}`.toUpperCase();
}

/**
 * The initials of `name` in a circle.
 * @param {string} [props.seed] A record id that selects the tone when `tone` is absent.
 * @param {string} [props.icon] An Ionicons name that replaces the initials.
 * @param {object} [props.source] An Image source that covers the initials.
 * @param {boolean} [props.isOnHeader] Uses colors that keep their contrast on ScreenHeader.
 */
export default function Avatar({
  name = '',
  seed = name,
  tone = selectTone(seed),
  icon,
  source,
  size = sizes.avatar,
  isOnHeader = false,
}) {
  const initials = icon ? '' : getInitials(name);
  const fontSize = Math.max(12, Math.round(size / 3));

  return (
    <TintedBox
      fill={isOnHeader ? 'surface' : `${tone}Tint`}
      size={size}
      borderRadius={radii.pill}
      source={source}
    >
      {initials ? (
        <AppText
          variant="section"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name={icon ?? 'person'} size={size / 2} color={tone} />
      )}
    </TintedBox>
  );
}
