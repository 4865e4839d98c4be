import { z } from 'zod';

import { MAX_QUANTITY } from '../../constants/limits';
import { buildIntegerField, buildPastDateField, buildQuantityField, selectionField } from './fields';

export const REMOVAL_REASONS = ['gift', 'damaged', 'expired'];

/**
 * @param {import('../stock').LotStatus[]} options.lots The lots that `lotId` can refer to.
 * @param {object} [options.savedAdjustment] The stored version of an edited adjustment, whose units count as
 *   available.
 */
export function buildAdjustmentSchema({ localeTag, today, lots, savedAdjustment }) {
  const schema = z.object({ lotId: selectionField, date: buildPastDateField(today) });

  function checkAgainstLot({ lotId, reason, qty, date }, context) {
    const { lot, remainingCount } = lots.find((status) => status.lot.id === lotId);
    const ownCount = savedAdjustment?.lotId === lotId ? savedAdjustment.qty : 0;
    const availableCount = remainingCount + ownCount;
    if (reason !== 'count' && qty > availableCount) {
      context.addIssue({
        code: 'custom',
        path: ['qty'],
        message: `inventory:validation.onlyInLot:${availableCount}`,
      });
    }
    if (date < lot.receivedOn) {
      context.addIssue({ code: 'custom', path: ['date'], message: 'inventory:validation.dateBeforeReceipt' });
    }
  }

  return z
    .discriminatedUnion('reason', [
      schema.extend({ reason: z.enum(REMOVAL_REASONS), qty: buildQuantityField(localeTag) }),
      schema.extend({
        reason: z.literal('count'),
        qty: buildIntegerField(localeTag, { min: 0, max: MAX_QUANTITY }),
      }),
    ])
    .superRefine(checkAgainstLot);
}
