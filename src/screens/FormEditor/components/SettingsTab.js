import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import { Column } from '../../../components/Layout';
import ScrollContent from '../../../components/screen/ScrollContent';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
} from '../../../domain/formEditor/limits';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useEditor } from '../EditorContext';
import GroupSetting from './GroupSetting';
import RetentionSetting from './RetentionSetting';
import TextSetting from './TextSetting';

const SettingsTab = () => {
  const { t } = useTranslation();
  const { template, content, changeSettings } = useEditor();

  return (
    <ScrollContent>
      <Card gap="lg" padding="lg">
        <TextSetting
          label={t('formEditor.settings.name')}
          error={
            !content.name.trim() && getErrorMessage('template_name_missing')
          }
          value={content.name}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={name => changeSettings({ name })}
        />
        <TextSetting
          multiline
          label={t('formEditor.settings.consent')}
          hint={t('formEditor.settings.consentHint')}
          placeholder={t('formEditor.settings.consentPlaceholder')}
          value={content.consentNotice}
          maxLength={MAX_LONG_TEXT_LENGTH}
          onChangeText={consentNotice => changeSettings({ consentNotice })}
        />
      </Card>
      <Column>
        <SectionHeading title={t('formEditor.settings.access')} />
        {template.version > 0 && (
          <Text variant="caption" color="textMuted">
            {t('formEditor.settings.accessHint')}
          </Text>
        )}
      </Column>
      <Card gap="lg" padding="lg">
        <GroupSetting />
        <RetentionSetting />
      </Card>
    </ScrollContent>
  );
};

export default SettingsTab;
