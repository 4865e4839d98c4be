import { Children, Fragment } from 'react';

import Card from './Card';
import Divider from './Divider';

/**
 * A card of rows with a divider between each pair.
 * @param {'none'|'text'|'leading'} [props.dividerInset] Use 'text' for rows without a leading element.
 */
export default function RowGroup({ dividerInset = 'leading', children }) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
