import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { listContentChanges } from '../../../domain/formEditor/content';
import { formatPair } from '../../../i18n/format';
import { useEditor } from '../EditorContext';
import ChangeList from './ChangeList';
import PersonalFieldsNotice from './PersonalFieldsNotice';

const FirstVersionSummary = ({ content }) => {
  const { t } = useTranslation();
  const fieldCount = content.fields.filter(
    field => field.type !== 'section',
  ).length;

  return (
    <>
      <Text color="textMuted">{t('formEditor.publish.firstHint')}</Text>
      <Card>
        <ListRow
          icon="clipboard-check-outline"
          title={content.name}
          subtitle={formatPair(
            t('formEditor.summary.fields', { count: fieldCount }),
            t('formEditor.publish.groups', {
              count: content.allowedGroupIds.length,
            }),
          )}
        />
      </Card>
    </>
  );
};

const OpenSheet = ({ sheet, onPublish }) => {
  const { t } = useTranslation();
  const { template, publishedVersion, content } = useEditor();
  // Groups and retention belong to no version, so changing only them creates none.
  const isNewVersion =
    !publishedVersion ||
    listContentChanges(publishedVersion, content).length > 0;
  const textOptions = {
    version: template.version + 1,
    context: isNewVersion ? undefined : 'settings',
  };

  return (
    <Sheet
      sheet={sheet}
      title={t('formEditor.publish.title', textOptions)}
      footer={
        <Button
          label={t('formEditor.publish.confirm', textOptions)}
          onPress={onPublish}
        />
      }
    >
      {publishedVersion ? (
        <>
          <PersonalFieldsNotice
            publishedVersion={publishedVersion}
            content={content}
          />
          <Text color="textMuted">
            {t('formEditor.publish.hint', textOptions)}
          </Text>
          <ChangeList
            previous={{ ...template, ...publishedVersion }}
            next={content}
          />
        </>
      ) : (
        <FirstVersionSummary content={content} />
      )}
    </Sheet>
  );
};

const PublishSheet = props => props.sheet.isOpen && <OpenSheet {...props} />;

export default PublishSheet;
