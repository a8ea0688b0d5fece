import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import ProgressBar from '../../../components/ProgressBar';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import Text from '../../../components/Text';
import { ROUTES } from '../../../navigation/routes';
import { discardRecord } from '../../../sync/submissionChanges';
import { makeStyles } from '../../../theme';

const DraftCard = ({ record }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const actionSheet = useSheet();
  const confirmSheet = useSheet();
  const { id, title, answeredCount, questionCount } = record;
  const progressText = t('formFill.answeredCount', {
    answeredCount,
    questionCount,
  });

  const openDraft = () => navigation.navigate(ROUTES.formFill, { draftId: id });

  const confirmDeletion = () =>
    confirmSheet.open({
      title: t('submission.deleteDraftTitle'),
      message: record.baseRevisionId
        ? t('submission.discardChangesMessage')
        : t('submission.deleteDraftMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => dispatch(discardRecord(id)),
    });

  const actions = [
    {
      icon: 'pencil-outline',
      label: t('submission.continueDraft'),
      onPress: openDraft,
    },
    {
      icon: 'trash-can-outline',
      label: t('submission.deleteDraft'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <Card>
      <Row>
        <SubmissionRow
          submission={record}
          icon="file-document-edit-outline"
          trailing={null}
          onPress={openDraft}
          style={styles.row}
        >
          <Row wrap style={styles.progress}>
            <Column style={styles.bar}>
              <ProgressBar
                label={progressText}
                progress={answeredCount / Math.max(questionCount, 1)}
              />
            </Column>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
            >
              {progressText}
            </Text>
          </Row>
        </SubmissionRow>
        <IconButton
          icon="dots-vertical"
          label={t('mySubmissions.actionsFor', { title })}
          onPress={actionSheet.open}
        />
      </Row>
      <ActionListSheet sheet={actionSheet} title={title} actions={actions} />
      <ConfirmSheet sheet={confirmSheet} />
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flex: 1, paddingEnd: 0 },
  progress: { marginTop: spacing.xs, columnGap: spacing.sm },
  bar: { flexGrow: 1, flexBasis: 80, paddingVertical: spacing.xs },
}));

export default DraftCard;
