import { z } from 'zod';

import { toInstant } from '../../utils/dates';
import { dateField, freeTextField, makeOptional, selectionField } from './fields';

const scheduleFields = {
  contactId: makeOptional(selectionField),
  date: dateField,
  time: z.string('calendar:timeRequired'),
};

export const appointmentSchema = z
  .object({ title: freeTextField, ...scheduleFields })
  .transform(({ date, time, ...fields }) => ({ ...fields, startsAt: toInstant(date, time) }));

export const reminderSchema = z
  .object({ text: freeTextField, ...scheduleFields })
  .transform(({ date, time, ...fields }) => ({ ...fields, dueAt: toInstant(date, time) }));
