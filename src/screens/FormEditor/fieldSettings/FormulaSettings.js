import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import SectionHeading from '../../../components/SectionHeading';
import Tag from '../../../components/Tag';
import { insertItems } from '../../../domain/formEditor/fieldList';
import { splitFormula } from '../../../domain/formEditor/formulaSymbols';
import { MAX_LONG_TEXT_LENGTH } from '../../../domain/formEditor/limits';
import { parseFormula } from '../../../domain/forms/formulas';
import { buildLayout } from '../../../domain/forms/layout';
import { getFieldLabel } from '../descriptions';
import { useEditor } from '../EditorContext';
import FormulaDisplay from './FormulaDisplay';
import FormulaKeypad from './FormulaKeypad';
import { UnitSetting } from './LimitSettings';
import OperandPicker from './OperandPicker';

const FormulaSettings = ({ field, onChange }) => {
  const { t } = useTranslation();
  const { content, fieldsById } = useEditor();
  const symbols = splitFormula(field.formula);
  const [cursorIndex, setCursorIndex] = useState(symbols.length);
  const { getRepeatId } = buildLayout(content.fields);

  const getOperandLabel = fieldId => {
    if (!fieldsById.has(fieldId)) {
      return null;
    }
    const name = getFieldLabel(fieldsById.get(fieldId));
    const isTotal = ![null, getRepeatId(field.id)].includes(
      getRepeatId(fieldId),
    );
    return isTotal ? t('formEditor.formula.total', { name }) : name;
  };

  const insertSymbol = symbol => {
    const formula = insertItems(symbols, cursorIndex, [symbol]).join('');
    if (formula.length <= MAX_LONG_TEXT_LENGTH) {
      onChange({ formula });
      setCursorIndex(cursorIndex + 1);
    }
  };

  const deleteSymbol = () => {
    if (cursorIndex > 0) {
      onChange({
        formula: symbols
          .filter((_, index) => index !== cursorIndex - 1)
          .join(''),
      });
      setCursorIndex(cursorIndex - 1);
    }
  };

  const moveCursor = offset =>
    setCursorIndex(Math.min(symbols.length, Math.max(0, cursorIndex + offset)));

  const statusTag = parseFormula(field.formula) ? (
    <Tag tone="success" icon="check" label={t('formEditor.formula.complete')} />
  ) : (
    <Tag
      tone="warning"
      icon="pencil-outline"
      label={t('formEditor.formula.incomplete')}
    />
  );

  return (
    <>
      <SectionHeading
        title={t('formEditor.formula.title')}
        trailing={symbols.length > 0 && statusTag}
      />
      <Card gap="sm" padding="md">
        <FormulaDisplay
          symbols={symbols}
          cursorIndex={cursorIndex}
          getOperandLabel={getOperandLabel}
        />
        <OperandPicker
          field={field}
          getOperandLabel={getOperandLabel}
          onSelect={fieldId => insertSymbol(`{${fieldId}}`)}
        />
        <FormulaKeypad
          onInsert={insertSymbol}
          onDelete={deleteSymbol}
          onMoveCursor={moveCursor}
        />
      </Card>
      <Card padding="lg">
        <UnitSetting field={field} onChange={onChange} />
      </Card>
    </>
  );
};

export default FormulaSettings;
