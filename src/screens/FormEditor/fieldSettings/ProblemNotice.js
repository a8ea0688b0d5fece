import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import { replaceFieldIds } from '../../../domain/formEditor/fieldList';
import { COMPATIBILITY_CODES } from '../../../domain/formEditor/problems';
import { makeStyles } from '../../../theme';
import { getProblemMessage } from '../descriptions';
import { EDITOR_ROUTES, useEditor } from '../EditorContext';

const ProblemNotice = ({ fieldId, code }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { updateFields } = useEditor();

  const replaceFieldId = () => {
    navigation.popTo(EDITOR_ROUTES.form);
    updateFields(fields => replaceFieldIds(fields, [fieldId]));
  };

  return (
    <Column style={styles.container}>
      <Notice
        tone="error"
        message={getProblemMessage(code)}
        action={
          COMPATIBILITY_CODES.includes(code) && {
            label: t('formEditor.field.makeNew'),
            onPress: replaceFieldId,
          }
        }
      />
    </Column>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));

export default ProblemNotice;
