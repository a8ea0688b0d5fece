import { toggleItem } from '../../domain/lists';
import { makeStyles } from '../../theme';
import DividedCard from '../DividedCard';
import OptionRow from '../inputs/OptionRow';
import { Column } from '../Layout';

/** Picks a list of option ids. Each option is `{ id, label, hint }`. */
const CheckboxCard = ({ options, value, onChange }) => {
  const styles = useStyles();

  return (
    <DividedCard>
      {options.map(({ id, label, hint }) => (
        <Column key={id} style={styles.option}>
          <OptionRow
            isMultiple
            label={label}
            hint={hint}
            isSelected={value.includes(id)}
            onPress={() => onChange(toggleItem(value, id))}
          />
        </Column>
      ))}
    </DividedCard>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  option: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));

export default CheckboxCard;
