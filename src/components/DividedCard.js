import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card with a line between its children. */
const DividedCard = ({ children, ...props }) => (
  <Card {...props}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

export default DividedCard;
