import Chip from '../../../../components/inputs/Chip';
import { Column } from '../../../../components/Layout';
import { formatPair } from '../../../../i18n/format';
import { makeStyles } from '../../../../theme';

/** Shows a filter's value. `name` tells screen readers which filter it is. */
const FilterChip = ({ name, label, ...props }) => {
  const styles = useStyles();

  return (
    <Column style={styles.container}>
      <Chip
        label={label}
        aria-label={formatPair(name, label)}
        trailingIcon="chevron-down"
        {...props}
      />
    </Column>
  );
};

const useStyles = makeStyles(() => ({ container: { maxWidth: 230 } }));

export default FilterChip;
