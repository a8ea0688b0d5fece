import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatPair } from '../i18n/format';
import { ROUTES } from '../navigation/routes';
import { selectSetupSteps } from '../store/selectors/setupSteps';
import DividedCard from './DividedCard';
import Icon from './Icon';
import IconBadge from './IconBadge';
import { Column } from './Layout';
import ListRow from './ListRow';
import ProgressBar from './ProgressBar';
import SectionHeading from './SectionHeading';
import Text from './Text';

const STEP_LINKS = {
  branding: { icon: 'palette-outline', route: ROUTES.branding },
  template: { icon: 'clipboard-edit-outline', route: ROUTES.templateList },
  invitation: { icon: 'account-plus-outline', route: ROUTES.users },
};

const StepRow = ({ step: { key, isComplete } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, route } = STEP_LINKS[key];
  const title = t(`admin.setup.steps.${key}`);

  return (
    <ListRow
      leading={
        <IconBadge
          icon={icon}
          tone={isComplete ? 'success' : 'accent'}
          size={32}
        />
      }
      title={title}
      aria-label={isComplete ? formatPair(title, t('common.done')) : title}
      trailing={
        isComplete ? <Icon name="check-circle" color="success" /> : undefined
      }
      onPress={() => navigation.navigate(route)}
    />
  );
};

/** What a new organisation still needs. It renders nothing once the organisation is in use. */
const SetupChecklist = () => {
  const { t } = useTranslation();
  const steps = useSelector(selectSetupSteps);
  const completedCount = steps.filter(step => step.isComplete).length;

  if (steps.length === 0) {
    return null;
  }
  return (
    <DividedCard>
      <Column gap="sm" padding="lg">
        <SectionHeading
          title={t('admin.setup.title')}
          trailing={
            <Text variant="caption" color="textMuted">
              {t('admin.setup.progress', {
                completedCount,
                total: steps.length,
              })}
            </Text>
          }
        />
        <ProgressBar
          progress={completedCount / steps.length}
          label={t('admin.setup.title')}
        />
      </Column>
      {steps.map(step => (
        <StepRow key={step.key} step={step} />
      ))}
    </DividedCard>
  );
};

export default SetupChecklist;
