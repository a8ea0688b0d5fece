import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import useSheet from '../../../components/sheets/useSheet';
import Tag from '../../../components/Tag';
import { formatPair, formatShortTimestamp } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routes';
import { selectDrafts } from '../../../store/queueSlice';

const NON_QUESTION_TYPES = ['section', 'calculated'];

/** Starts the form. If it has drafts, the user first chooses between them and a new one. */
const TemplateCard = ({ version }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

  const actions = [
    { icon: 'plus', label: t('formList.startNew'), onPress: startDraft },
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

  return (
    <Card>
      <ListRow
        icon="clipboard-text-outline"
        title={version.name}
        subtitle={t('formList.summary', {
          count: questionCount,
          version: version.version,
        })}
        trailing={
          drafts.length > 0 ? (
            <Tag label={t('formList.draftCount', { count: drafts.length })} />
          ) : undefined
        }
        onPress={drafts.length > 0 ? sheet.open : startDraft}
      />
      <ActionListSheet sheet={sheet} title={version.name} actions={actions} />
    </Card>
  );
};

export default TemplateCard;
