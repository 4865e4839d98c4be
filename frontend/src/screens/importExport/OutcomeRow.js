import { useTranslation } from 'react-i18next';

import { AppText, Avatar, IconTile, ListRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPhone } from '../../utils/phone';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { APPEARANCE_BY_STATUS } from './tileAppearance';

const MAX_QUOTED_LENGTH = 30;

const shortenText = (text) =>
  text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;

function listValueDetails(kind, values, t, { formatCurrency, formatMonth, formatNumber, formatShortDate }) {
  switch (kind) {
    case 'products':
      return [
        formatCurrency(values.price),
        values.quantity && t('preview.stock', { quantity: values.quantity }),
        values.quantity &&
          values.expiresOn &&
          preventLineBreaks(t('preview.expiry', { date: formatShortDate(values.expiresOn) })),
      ];
    case 'sales':
      return [
        formatShortDate(values.date),
        `${formatNumber(values.qty)} × ${values.productName}`,
        values.unitPrice &&
          preventLineBreaks(t('assistant:action.unitPrice', { amount: formatCurrency(values.unitPrice) })),
      ];
    case 'partners':
      return [
        values.rank,
        values.points &&
          t('preview.monthPoints', { points: formatNumber(values.points), month: formatMonth(values.month) }),
      ];
    default:
      return [
        values.phone ? formatPhone(values.phone) : t('noPhone'),
        values.type && t(`common:contactType.${values.type}`),
      ];
  }
}

function describeError({ field, code, limit, text = '' }, t) {
  const cause = t(`rowErrors.${code}`, { text: shortenText(text), limit });
  return field ? `${t(`fields.${field}`)}: ${cause}` : cause;
}

function renderTile(kind, status, name) {
  if (status !== 'new') {
    return <IconTile {...APPEARANCE_BY_STATUS[status]} />;
  }
  return kind === 'products' ? <IconTile icon="cube-outline" seed={name} /> : <Avatar name={name} />;
}

/** One row of the preview: its values as they were read, or why it is invalid. */
export default function OutcomeRow({ flow, outcome }) {
  const { t } = useTranslation('importExport');
  const formatters = useFormatters();
  const { rowNumber, status, values, error, matchName, isSponsorMissing } = outcome;
  const name = values.name ?? values.contactName;
  const hasOtherName = Boolean(matchName) && matchName !== name;

  return (
    <ListRow
      leading={renderTile(flow.kind, status, name)}
      overline={flow.hasRowNumbers && t('preview.rowNumber', { rowNumber })}
      title={name ?? t('preview.noName')}
      subtitle={!error && joinDetails(listValueDetails(flow.kind, values, t, formatters))}
    >
      {error && (
        <AppText variant="caption" color="error">
          {describeError(error, t)}
        </AppText>
      )}
      {hasOtherName && (
        <AppText variant="caption" color="textSecondary">
          {t('preview.savedAs', { name: matchName })}
        </AppText>
      )}
      {isSponsorMissing && (
        <AppText variant="caption" color="amber">
          {t('preview.sponsorMissing', { name: values.sponsorName ?? values.sponsorExternalId })}
        </AppText>
      )}
    </ListRow>
  );
}
