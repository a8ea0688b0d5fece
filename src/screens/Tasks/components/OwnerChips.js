import { useTranslation } from 'react-i18next';
import Chip from '../../../components/inputs/Chip';
import { Row } from '../../../components/Layout';
import { makeStyles } from '../../../theme';

const ICONS = { team: 'account-group-outline', mine: 'account-outline' };

const OwnerChips = ({ value, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row
      role="radiogroup"
      aria-label={t('tasks.assignees')}
      wrap
      gap="sm"
      style={styles.row}
    >
      {Object.entries(ICONS).map(([owner, icon]) => (
        <Chip
          key={owner}
          role="radio"
          aria-checked={owner === value}
          icon={icon}
          label={t(`tasks.${owner}`)}
          isSelected={owner === value}
          onPress={() => onChange(owner)}
        />
      ))}
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));

export default OwnerChips;
