import { useTranslation } from 'react-i18next';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { MultiSelect } from '../../../components/inputs/Select';
import SelectBox from '../../../components/inputs/SelectBox';
import { useListGroupsQuery } from '../../../store/endpoints/groups';
import { useEditor } from '../EditorContext';

const GroupSetting = () => {
  const { t } = useTranslation();
  const { content, changeSettings } = useEditor();
  const query = useListGroupsQuery();
  const label = t('formEditor.settings.groups');
  const groups = query.currentData?.items;

  if (!groups) {
    return (
      <LabelledInput
        label={label}
        error={query.isError && t('formEditor.settings.groupsFailed')}
      >
        <SelectBox
          label={label}
          icon="refresh"
          placeholder={query.isError ? t('common.retry') : t('common.loading')}
          onPress={query.refetch}
        />
      </LabelledInput>
    );
  }

  const deletedIds = content.allowedGroupIds.filter(
    id => !groups.some(group => group.id === id),
  );
  const options = [
    ...groups.map(({ id, name }) => ({ id, label: name })),
    ...deletedIds.map(id => ({
      id,
      label: t('formEditor.settings.deletedGroup'),
    })),
  ];

  return (
    <LabelledInput label={label} hint={t('formEditor.settings.groupsHint')}>
      <MultiSelect
        label={label}
        placeholder={t('formEditor.settings.everyGroup')}
        options={options}
        value={content.allowedGroupIds}
        onChange={allowedGroupIds => changeSettings({ allowedGroupIds })}
      />
    </LabelledInput>
  );
};

export default GroupSetting;
