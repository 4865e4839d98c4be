import { IconTile } from '../../../components';
import { ACTION_TYPES } from './actionTypes';

/** @param {string} [props.tone] Replaces the tone of `type`. */
export default function ActionIcon({ type, tone = ACTION_TYPES[type].tone }) {
  return <IconTile icon={ACTION_TYPES[type].icon} tone={tone} />;
}
