import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';

/** Collapses the whole tree while any of the visible `rows` is nested, and otherwise expands it. */
export default function CollapseAllButton({ rows, onCollapse, onExpand }) {
  const { t } = useTranslation('team');

  if (rows.some((row) => row.member.depth > 0)) {
    return (
      <IconButton
        icon="chevron-collapse"
        color="primaryText"
        label={t('tree.collapseAll')}
        onPress={onCollapse}
      />
    );
  }
  if (rows.some((row) => row.member.childCount > 0)) {
    return (
      <IconButton icon="chevron-expand" color="primaryText" label={t('tree.expandAll')} onPress={onExpand} />
    );
  }
  return null;
}
