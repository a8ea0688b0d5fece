import { useTranslation } from 'react-i18next';
import LabelledInput from '../../../components/inputs/LabelledInput';
import SelectBox from '../../../components/inputs/SelectBox';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import OptionSheet from '../../../components/sheets/OptionSheet';
import useSheet from '../../../components/sheets/useSheet';
import { formatRetention } from '../descriptions';
import { useEditor } from '../EditorContext';

const RETENTION_DAYS = [null, 30, 90, 180, 365, 730, 1095, 1825, 2555];

const RetentionSetting = () => {
  const { t } = useTranslation();
  const { template, content, changeSettings } = useEditor();
  const optionSheet = useSheet();
  const confirmSheet = useSheet();
  const label = t('formEditor.settings.retention');
  // The API accepts any number of days.
  const options = [...new Set([...RETENTION_DAYS, template.retentionDays])].map(
    days => ({
      id: days,
      label: formatRetention(days),
    }),
  );

  const selectRetention = async retentionDays => {
    const isShorter =
      (retentionDays ?? Infinity) < (template.retentionDays ?? Infinity);
    if (template.version === 0 || !isShorter) {
      changeSettings({ retentionDays });
      return;
    }

    await optionSheet.close();
    confirmSheet.open({
      title: t('formEditor.settings.shortenTitle'),
      message: t('formEditor.settings.shortenMessage'),
      confirmLabel: t('formEditor.settings.shortenConfirm'),
      onConfirm: () => changeSettings({ retentionDays }),
    });
  };

  return (
    <LabelledInput label={label} hint={t('formEditor.settings.retentionHint')}>
      <SelectBox
        label={label}
        text={formatRetention(content.retentionDays)}
        onPress={optionSheet.open}
      />
      <OptionSheet
        sheet={optionSheet}
        title={label}
        options={options}
        selectedIds={[content.retentionDays]}
        onSelect={selectRetention}
      />
      <ConfirmSheet sheet={confirmSheet} />
    </LabelledInput>
  );
};

export default RetentionSetting;
