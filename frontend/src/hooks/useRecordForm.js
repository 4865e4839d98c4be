import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { buildSaveEdits } from '../domain/edits';
import { useRecord } from './useRecord';
import { useSaveWithFeedback } from './useSaveWithFeedback';
import { useScreenForm } from './useScreenForm';
import { useServices } from './useServices';

/**
 * The form of a screen that creates or edits one record of `entity`. Every such route takes these params:
 *
 * - `id`: the record to edit. Without it, the form creates a record.
 * - `newId`: the id of the created record, for a caller that needs to find it afterwards.
 * - `extraEdits`: edits that are saved together with the record.
 *
 * `buildEdits` and `getFeedback` receive a submission, `{id, original, fields}`, where `original` is the
 * record as the form first showed it.
 *
 * @param {(original?: object) => object} options.getDefaultValues
 * @param {(submission: object) => object[]} [options.buildEdits] Defaults to saving `fields` as they are.
 * @param {(submission: object) => object} options.getFeedback Returns the options of saveWithFeedback.
 * @param {(submission: object) => Promise<boolean>} [options.confirmSubmission] False cancels the save.
 * @returns The result of useScreenForm, with `id`, `original`, the current `record` and `isDeleted`.
 */
export function useRecordForm({
  entity,
  schema,
  getDefaultValues,
  buildEdits = (submission) => buildSaveEdits(entity, submission),
  getFeedback,
  confirmSubmission,
}) {
  const { params = {} } = useRoute();
  const { generateId } = useServices();
  const saveWithFeedback = useSaveWithFeedback();
  const record = useRecord(entity, params.id);
  const [id] = useState(() => params.id ?? params.newId ?? generateId());
  const [original] = useState(record);
  const [defaultValues] = useState(() => getDefaultValues(original));

  async function saveFields(fields) {
    const submission = { id, original, fields };
    if (confirmSubmission && !(await confirmSubmission(submission))) {
      return false;
    }
    return saveWithFeedback(
      [...buildEdits(submission), ...(params.extraEdits ?? [])],
      getFeedback(submission),
    );
  }

  const form = useScreenForm({ schema, defaultValues, onSubmit: saveFields });
  return { ...form, id, original, record, isDeleted: Boolean(params.id) && !record };
}
