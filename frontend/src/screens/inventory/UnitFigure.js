import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

/** A number of units above its `caption`, for the end of a ListRow. */
export default function UnitFigure({ unitCount, caption }) {
  const { formatNumber } = useFormatters();

  return (
    <>
      <AppText variant="figure" align="right">
        {formatNumber(unitCount)}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="right">
        {caption}
      </AppText>
    </>
  );
}
