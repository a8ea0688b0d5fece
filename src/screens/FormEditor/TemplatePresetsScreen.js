import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import DividedCard from '../../components/DividedCard';
import ListRow from '../../components/ListRow';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import SectionHeading from '../../components/SectionHeading';
import ActionListSheet from '../../components/sheets/ActionListSheet';
import useSheet from '../../components/sheets/useSheet';
import { ROUTES } from '../../navigation/routes';
import { selectTemplates } from '../../store/selectors/templates';
import { fetchTemplate } from '../../sync/templateEditing';
import NewTemplateSheet, {
  buildCopyContent,
} from './components/NewTemplateSheet';
import { buildPresetContent, TEMPLATE_PRESETS } from './presets';

const TemplatePresetsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const templates = useSelector(selectTemplates);
  const nameSheet = useSheet();
  const sourceSheet = useSheet();

  const copyActions = templates.map(({ id, name }) => ({
    key: id,
    icon: 'clipboard-text-outline',
    label: name,
    onPress: async () =>
      nameSheet.open(buildCopyContent(await dispatch(fetchTemplate(id)))),
  }));

  return (
    <Screen title={t('formList.newForm')}>
      <OfflineBanner message={t('formEditor.create.offline')} />
      <ScrollContent>
        <DividedCard>
          <ListRow
            icon="plus"
            title={t('formEditor.create.blank')}
            subtitle={t('formEditor.create.blankHint')}
            onPress={() => nameSheet.open({ name: '', fields: [] })}
          />
          {templates.length > 0 && (
            <ListRow
              icon="content-copy"
              title={t('formEditor.create.copy')}
              subtitle={t('formEditor.create.copyHint')}
              onPress={sourceSheet.open}
            />
          )}
        </DividedCard>
        <SectionHeading title={t('formEditor.create.presets')} />
        <DividedCard>
          {Object.entries(TEMPLATE_PRESETS).map(([key, preset]) => (
            <ListRow
              key={key}
              icon={preset.icon}
              title={t(`templatePresets.${key}.name`)}
              subtitle={t(`templatePresets.${key}.description`)}
              onPress={() => nameSheet.open(buildPresetContent(key))}
            />
          ))}
        </DividedCard>
      </ScrollContent>
      <ActionListSheet
        sheet={sourceSheet}
        title={t('formEditor.create.copy')}
        actions={copyActions}
      />
      <NewTemplateSheet
        sheet={nameSheet}
        onCreated={templateId =>
          navigation.replace(ROUTES.formEditor, { templateId })
        }
      />
    </Screen>
  );
};

export default TemplatePresetsScreen;
