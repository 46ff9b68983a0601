import { Children, Fragment } from 'react';
import Card from './Card';
import RowDivider from './RowDivider';

/** A card of rows with dividers between them. A virtualised list uses RowGroupItem instead. */
const RowGroup = ({ children, ...cardProps }) => (
  <Card isPadded={false} {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <RowDivider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default RowGroup;
