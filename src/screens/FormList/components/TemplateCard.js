import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import useSheet from '../../../components/sheets/useSheet';
import Tag from '../../../components/Tag';
import useHasRight from '../../../hooks/useHasRight';
import { formatPair, formatShortTimestamp } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routes';
import { selectDrafts } from '../../../store/queueSlice';
import { makeStyles } from '../../../theme';

const NON_QUESTION_TYPES = ['section', 'calculated'];

/** Starts the form. If it has drafts, the user first chooses between them and a new one. */
const TemplateCard = ({ version }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const canBuildForms = useHasRight('buildForms');
  const sheet = useSheet();
  const drafts = useSelector(selectDrafts).filter(
    draft => draft.templateId === version.templateId,
  );
  const questionCount = version.fields.filter(
    field => !NON_QUESTION_TYPES.includes(field.type),
  ).length;

  const startDraft = () =>
    navigation.navigate(ROUTES.formFill, {
      newDraft: {
        templateId: version.templateId,
        templateVersion: version.version,
      },
    });

  const startAction = {
    icon: 'plus',
    label: t('formList.startNew'),
    onPress: startDraft,
  };
  const draftActions = [
    startAction,
    ...drafts.map(draft => ({
      key: draft.id,
      icon: 'file-document-edit-outline',
      label: draft.title,
      hint: formatPair(
        t('formFill.answeredCount', { replace: draft }),
        formatShortTimestamp(draft.updatedAt),
      ),
      onPress: () =>
        navigation.navigate(ROUTES.formFill, { draftId: draft.id }),
    })),
  ];

  const { templateId, name } = version;
  const menuActions = [
    startAction,
    {
      icon: 'table',
      label: t('formList.viewRecords'),
      onPress: () => navigation.navigate(ROUTES.records, { templateId }),
    },
    canBuildForms && {
      icon: 'pencil-outline',
      label: t('formList.editForm'),
      onPress: () => navigation.navigate(ROUTES.formEditor, { templateId }),
    },
  ].filter(Boolean);

  return (
    <Card>
      <Row>
        <ListRow
          icon="clipboard-text-outline"
          title={name}
          subtitle={t('formList.summary', {
            count: questionCount,
            version: version.version,
          })}
          trailing={null}
          onPress={
            drafts.length > 0 ? () => sheet.open(draftActions) : startDraft
          }
          style={styles.row}
        >
          {drafts.length > 0 && (
            <Row style={styles.tags}>
              <Tag label={t('formList.draftCount', { count: drafts.length })} />
            </Row>
          )}
        </ListRow>
        <IconButton
          icon="dots-vertical"
          label={t('formList.actionsFor', { name })}
          onPress={() => sheet.open(menuActions)}
        />
      </Row>
      <ActionListSheet
        sheet={sheet}
        title={name}
        actions={sheet.payload ?? []}
      />
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flex: 1, paddingEnd: 0 },
  tags: { marginTop: spacing.xs },
}));

export default TemplateCard;
