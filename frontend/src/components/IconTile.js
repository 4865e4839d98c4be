import { radii, sizes } from '../constants/theme';
import Icon from './Icon';
import { selectTone } from './selectTone';
import TintedBox from './TintedBox';

/**
 * An icon on a pastel rounded square.
 * @param {string} props.icon An Ionicons name.
 * @param {string} [props.tone] One of TONES.
 * @param {string} [props.seed] A record id that selects the tone when `tone` is absent.
 * @param {object} [props.source] An Image source that covers the icon.
 */
export default function IconTile({ icon, seed = '', tone = selectTone(seed), size = sizes.avatar, source }) {
  const scale = size / sizes.avatar;
  return (
    <TintedBox fill={`${tone}Tint`} size={size} borderRadius={radii.iconTile * scale} source={source}>
      <Icon name={icon} size={Math.round(21 * scale)} color={tone} />
    </TintedBox>
  );
}
