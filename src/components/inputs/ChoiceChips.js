import { makeStyles } from '../../theme';
import { Row } from '../Layout';
import Chip from './Chip';

/** Picks one option id from wrapping chips. Each option is `{ id, label, icon }`; `icon` is optional. */
const ChoiceChips = ({ label, options, value, onChange, style }) => {
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label={label} wrap style={[styles.row, style]}>
      {options.map(option => (
        <Chip
          key={option.id}
          role="radio"
          aria-checked={option.id === value}
          icon={option.icon}
          label={option.label}
          isSelected={option.id === value}
          onPress={() => onChange(option.id)}
        />
      ))}
    </Row>
  );
};

// A chip's touch target already separates the rows.
const useStyles = makeStyles(({ spacing }) => ({
  row: { columnGap: spacing.sm },
}));

export default ChoiceChips;
