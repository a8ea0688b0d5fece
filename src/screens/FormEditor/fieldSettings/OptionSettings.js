import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import DividedCard from '../../../components/DividedCard';
import SearchInput from '../../../components/inputs/SearchInput';
import SwitchRow from '../../../components/inputs/SwitchRow';
import { Column, Row } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import SectionHeading from '../../../components/SectionHeading';
import useSheet from '../../../components/sheets/useSheet';
import { createOption } from '../../../domain/formEditor/fieldDefaults';
import { MAX_OPTIONS } from '../../../domain/formEditor/limits';
import { hasScores } from '../../../domain/forms/fieldRules/choice';
import { EDITOR_ROUTES } from '../EditorContext';
import OptionInput, { ScoreHeading } from './OptionInput';
import PasteOptionsSheet from './PasteOptionsSheet';
import useOptionActions from './useOptionActions';
import useVisibleOptions from './useVisibleOptions';

const OptionSettings = ({ field, onChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changeOption, removeOption, clearScores } = useOptionActions(field);
  const pasteSheet = useSheet();
  const [isScoringEnabled, setIsScoringEnabled] = useState(hasScores(field));
  const { options } = field;
  const isScored = isScoringEnabled || hasScores(field);
  const list = useVisibleOptions(options);

  const addOption = () => {
    if (options.length < MAX_OPTIONS) {
      const option = createOption();
      list.markAdded(option.id);
      onChange({ options: [...options, option] });
    }
  };

  const changeScoring = isEnabled => {
    setIsScoringEnabled(isEnabled);
    if (!isEnabled) {
      clearScores();
    }
  };

  return (
    <>
      <SectionHeading
        title={t('formEditor.options.title')}
        trailing={
          options.length > 1 && (
            <Button
              variant="link"
              icon="swap-vertical"
              label={t('formEditor.options.reorder')}
              onPress={() =>
                navigation.navigate(EDITOR_ROUTES.optionOrder, {
                  fieldId: field.id,
                })
              }
            />
          )
        }
      />
      <DividedCard>
        <Column gap="sm" padding="lg">
          {list.isSearchable && (
            <SearchInput
              label={t('formEditor.options.search')}
              value={list.query}
              onChangeText={list.changeQuery}
            />
          )}
          {isScored && <ScoreHeading />}
          {list.visibleOptions.map(option => (
            <OptionInput
              key={`${option.id}/${isScored}`}
              option={option}
              number={options.indexOf(option) + 1}
              isScored={isScored}
              autoFocus={option.id === list.lastAddedId && !option.label}
              onChange={changes => changeOption(option, changes)}
              onRemove={() => removeOption(option)}
              onSubmit={
                option === options.at(-1) && option.label
                  ? addOption
                  : undefined
              }
            />
          ))}
          {list.hiddenCount > 0 && (
            <Button
              variant="outline"
              label={t('formEditor.options.showMore', {
                count: list.hiddenCount,
              })}
              onPress={list.showNextPage}
            />
          )}
          <Row wrap justify="space-between">
            <Button
              variant="link"
              icon="plus"
              label={t('formEditor.options.add')}
              disabled={options.length >= MAX_OPTIONS}
              onPress={addOption}
            />
            <Button
              variant="link"
              icon="content-paste"
              label={t('formEditor.options.paste')}
              onPress={pasteSheet.open}
            />
          </Row>
          {isScored && field.isPersonal && (
            <Notice
              tone="warning"
              message={t('formEditor.options.personalScore')}
            />
          )}
        </Column>
        {field.type === 'singleChoice' && (
          <SwitchRow
            title={t('formEditor.options.scoring')}
            subtitle={t('formEditor.options.scoringHint')}
            value={isScored}
            onChange={changeScoring}
          />
        )}
      </DividedCard>
      <PasteOptionsSheet
        sheet={pasteSheet}
        field={field}
        isScored={isScored}
        onChange={onChange}
      />
    </>
  );
};

export default OptionSettings;
