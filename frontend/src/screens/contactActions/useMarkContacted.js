import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { buildMarkContactedEdits } from '../../domain/markContacted';
import { getFirstName } from '../../domain/messageTemplates';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

const OUTREACH_LIFETIME_MS = 2 * 60 * 60 * 1000;

/**
 * `trackOutreach(contact, kind)` records that the user just left to call or message `contact`. On return the
 * app offers `markContacted(contact)`, which logs an interaction of that kind.
 */
export function useMarkContacted() {
  const { t } = useTranslation('myDay');
  const { appState, clock, generateId } = useServices();
  const businessStore = useBusinessStore();
  const saveWithFeedback = useSaveWithFeedback();
  const showSnackbar = useSnackbar();
  const outreachRef = useRef(null);

  const trackOutreach = useCallback(
    (contact, kind) => {
      outreachRef.current = {
        contact,
        kind,
        expiresAtMs: clock.getTime() + OUTREACH_LIFETIME_MS,
        isOfferPending: true,
      };
    },
    [clock],
  );

  const getRecentOutreach = useCallback(() => {
    const outreach = outreachRef.current;
    return outreach && clock.getTime() < outreach.expiresAtMs ? outreach : null;
  }, [clock]);

  const markContacted = useCallback(
    (contact) => {
      const outreach = getRecentOutreach();
      const { edits, undoEdits } = buildMarkContactedEdits(businessStore.getState().records, {
        interactionId: generateId(),
        contactId: contact.id,
        kind: outreach?.contact.id === contact.id ? outreach.kind : 'call',
        now: clock.getTime(),
      });
      return saveWithFeedback(edits, {
        message: t('markedContacted', { name: getFirstName(contact.name) }),
        undoEdits,
      });
    },
    [businessStore, clock, generateId, getRecentOutreach, saveWithFeedback, t],
  );

  useEffect(() => {
    return appState.subscribeToForeground(() => {
      const outreach = getRecentOutreach();
      if (outreach?.isOfferPending) {
        outreach.isOfferPending = false;
        showSnackbar({
          message: t('outreachQuestion', { name: getFirstName(outreach.contact.name) }),
          actions: [{ label: t('markContacted'), onPress: () => markContacted(outreach.contact) }],
        });
      }
    });
  }, [appState, getRecentOutreach, markContacted, showSnackbar, t]);

  return { markContacted, trackOutreach };
}
