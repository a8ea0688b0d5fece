import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../../components/inputs/ChoiceChips';
import { makeStyles } from '../../../theme';

const ICONS = { team: 'account-group-outline', mine: 'account-outline' };

const OwnerChips = ({ value, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ChoiceChips
      label={t('tasks.assignees')}
      options={Object.entries(ICONS).map(([id, icon]) => ({
        id,
        icon,
        label: t(`tasks.${id}`),
      }))}
      value={value}
      onChange={onChange}
      style={styles.row}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));

export default OwnerChips;
