import { useTranslation } from 'react-i18next';

import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';

/**
 * Returns the header actions of a FormScreen: Delete for a saved record, and none for a new one.
 * @param {object} form The result of useRecordForm.
 * @param {string} options.keyPrefix Holds the texts `delete`, `deleteTitle`, `deleteMessage` and `deleted`.
 */
export function useDeleteActions(form, { entity, keyPrefix }) {
  const { t } = useTranslation();
  const deleteRecord = useConfirmedDelete();

  async function handleDelete() {
    const isDeleted = await deleteRecord({
      entity,
      id: form.id,
      title: t(`${keyPrefix}.deleteTitle`),
      message: t(`${keyPrefix}.deleteMessage`),
      deletedMessage: t(`${keyPrefix}.deleted`),
    });
    if (isDeleted) {
      form.closeScreen();
    }
  }

  return form.original
    ? [{ icon: 'trash-outline', label: t(`${keyPrefix}.delete`), onPress: handleDelete }]
    : [];
}
