import { CardSeparator } from '../../components';

/** The gap after `leadingItem`, a TeamRow, when that row ends a card. */
export default function RowSeparator({ leadingItem }) {
  return leadingItem.isLast ? <CardSeparator /> : null;
}
