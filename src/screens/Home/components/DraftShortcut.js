import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { formatPair } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routes';
import { selectDrafts } from '../../../store/queueSlice';

/** Resumes the most recently changed draft. */
const DraftShortcut = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft] = useSelector(selectDrafts);

  if (!draft) {
    return null;
  }
  const { id, templateName, answeredCount, questionCount } = draft;

  return (
    <Card>
      <ListRow
        icon="file-document-edit-outline"
        tone="textMuted"
        title={t('home.continueDraft')}
        subtitle={formatPair(
          templateName,
          t('formFill.answeredCount', { answeredCount, questionCount }),
        )}
        onPress={() => navigation.navigate(ROUTES.formFill, { draftId: id })}
      />
    </Card>
  );
};

export default DraftShortcut;
