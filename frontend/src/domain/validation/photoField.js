import { makeOptional, selectionField } from './fields';

/** The field's value while a photo is being picked and resized. A form saved meanwhile would lose that photo. */
export const PENDING_PHOTO_ID = 'pending';

export const photoField = makeOptional(
  selectionField.refine((photoId) => photoId !== PENDING_PHOTO_ID, 'photos:notReady'),
);
