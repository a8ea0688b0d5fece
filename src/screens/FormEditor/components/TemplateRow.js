import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Tag from '../../../components/Tag';
import { formatTimestamp } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routes';
import { makeStyles } from '../../../theme';

const BADGES = {
  draft: { icon: 'clipboard-edit-outline', tone: 'warning' },
  published: { icon: 'clipboard-check-outline', tone: 'accent' },
  archived: { icon: 'archive-outline', tone: 'textMuted' },
};

const TemplateRow = ({ template, hasUnsavedChanges, onOpenActions }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name, version, status } = template;
  const versionText =
    version > 0
      ? t('formEditor.list.version', { version })
      : t('formEditor.list.neverPublished');
  const hasChanges =
    hasUnsavedChanges || (version > 0 && template.hasUnpublishedChanges);

  return (
    <Card>
      <Row>
        <ListRow
          {...BADGES[status]}
          title={name}
          subtitle={t('formEditor.list.summary', {
            versionText,
            time: formatTimestamp(template.updatedAt),
          })}
          trailing={null}
          onPress={() =>
            navigation.navigate(ROUTES.formEditor, { templateId: id })
          }
          style={styles.row}
        >
          {hasChanges && (
            <Row style={styles.tags}>
              <Tag
                tone="warning"
                icon="pencil-outline"
                label={
                  hasUnsavedChanges
                    ? t('formEditor.list.unsaved')
                    : t('formEditor.list.unpublished')
                }
              />
            </Row>
          )}
        </ListRow>
        <IconButton
          icon="dots-vertical"
          label={t('formList.actionsFor', { name })}
          onPress={() => onOpenActions(template)}
        />
      </Row>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flex: 1, paddingEnd: 0 },
  tags: { marginTop: spacing.xs },
}));

export default TemplateRow;
