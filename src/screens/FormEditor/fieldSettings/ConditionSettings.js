import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChoiceButtons from '../../../components/inputs/ChoiceButtons';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';
import {
  createRule,
  listConditionSources,
} from '../../../domain/formEditor/conditionRules';
import { MAX_RULES } from '../../../domain/formEditor/limits';
import { useEditor } from '../EditorContext';
import RuleCard from './RuleCard';

const MATCH_MODES = ['all', 'any'];

const ConditionSettings = ({ field, onChange }) => {
  const { t } = useTranslation();
  const { content } = useEditor();
  // Rules have no id, so a removal remounts the cards to reset their inputs.
  const [removalCount, setRemovalCount] = useState(0);
  const { match = 'all', rules = [] } = field.visibilityCondition ?? {};
  const sources = listConditionSources(content.fields, field.id);

  const changeRules = nextRules =>
    onChange({
      visibilityCondition:
        nextRules.length > 0 ? { match, rules: nextRules } : null,
    });

  const removeRule = rule => {
    setRemovalCount(removalCount + 1);
    changeRules(rules.filter(other => other !== rule));
  };

  return (
    <>
      <SectionHeading title={t('formEditor.condition.title')} />
      {rules.length === 0 && (
        <Text color="textMuted">
          {sources.length > 0
            ? t('formEditor.condition.always')
            : t('formEditor.condition.noSources')}
        </Text>
      )}
      {rules.length > 1 && (
        <Card padding="md">
          <ChoiceButtons
            label={t('formEditor.condition.title')}
            options={MATCH_MODES.map(id => ({
              id,
              label: t(`formEditor.condition.${id}`),
            }))}
            value={match}
            onChange={mode =>
              onChange({ visibilityCondition: { match: mode, rules } })
            }
          />
        </Card>
      )}
      {rules.map((rule, index) => (
        <Fragment key={`${removalCount}/${index}`}>
          {index > 0 && (
            <Text variant="captionStrong" color="textMuted" align="center">
              {t('formEditor.condition.conjunction', { context: match })}
            </Text>
          )}
          <RuleCard
            rule={rule}
            number={index + 1}
            sources={sources}
            onChange={nextRule =>
              changeRules(
                rules.map(other => (other === rule ? nextRule : other)),
              )
            }
            onRemove={() => removeRule(rule)}
          />
        </Fragment>
      ))}
      {sources.length > 0 && rules.length < MAX_RULES && (
        <Button
          variant="outline"
          icon="source-branch-plus"
          label={t('formEditor.condition.add')}
          onPress={() => changeRules([...rules, createRule(sources.at(-1))])}
        />
      )}
    </>
  );
};

export default ConditionSettings;
