import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import BottomBar from '../../../components/screen/BottomBar';
import Screen from '../../../components/screen/Screen';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import QueryContent from '../../../components/states/QueryContent';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useTemplateVersion from '../../../hooks/useTemplateVersion';
import { formatVersionSubtitle } from '../../../i18n/formatVersionSubtitle';
import { ROUTES } from '../../../navigation/routes';
import useSubmissionActions from '../hooks/useSubmissionActions';
import AnswerList from './AnswerList';
import SubmissionSummary from './SubmissionSummary';

const MAX_BAR_ACTIONS = 2;

const ActionButton = ({ action, variant }) => {
  const [runAction, isRunning] = useAsyncAction(action.onPress);

  return (
    <Button
      variant={variant}
      icon={action.icon}
      label={action.label}
      isBusy={isRunning || action.isBusy}
      onPress={runAction}
    />
  );
};

const SubmissionDetail = ({ submission }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const versionQuery = useTemplateVersion(submission);
  const actionSheet = useSheet();
  const confirmSheet = useSheet();
  const actions = useSubmissionActions({
    submission,
    version: versionQuery.currentData,
    confirmSheet,
  });
  const { id, title, templateId, templateVersion } = submission;

  const historyAction = {
    icon: 'history',
    label: t('submission.history.title'),
    onPress: () =>
      navigation.navigate(ROUTES.submissionHistory, {
        submissionId: id,
        title,
        templateId,
        templateVersion,
      }),
  };
  const barActions = actions
    .filter(action => !action.isDestructive)
    .slice(-MAX_BAR_ACTIONS);
  const menuActions = [
    ...(submission.status === 'synced' ? [historyAction] : []),
    ...actions.filter(action => !barActions.includes(action)),
  ];

  return (
    <Screen
      title={title}
      subtitle={formatVersionSubtitle(submission)}
      action={
        menuActions.length > 0 && {
          icon: 'dots-horizontal',
          label: t('common.moreActions'),
          onPress: actionSheet.open,
        }
      }
    >
      <QueryContent query={versionQuery}>
        {version => (
          <AnswerList
            submission={submission}
            version={version}
            header={
              <SubmissionSummary submission={submission} version={version} />
            }
          />
        )}
      </QueryContent>
      {barActions.length > 0 && versionQuery.currentData && (
        <BottomBar>
          {barActions.map((action, index) => (
            <ActionButton
              key={action.label}
              action={action}
              variant={index === barActions.length - 1 ? 'primary' : 'outline'}
            />
          ))}
        </BottomBar>
      )}
      <ActionListSheet
        sheet={actionSheet}
        title={title}
        actions={menuActions}
      />
      <ConfirmSheet sheet={confirmSheet} />
    </Screen>
  );
};

export default SubmissionDetail;
