import { memo } from 'react';
import { useController } from 'react-hook-form';
import Card from '../../components/Card';
import InputError from '../../components/inputs/InputError';
import { Row } from '../../components/Layout';
import Tag from '../../components/Tag';
import TaggedRow from '../../components/TaggedRow';
import i18next from '../../i18n';
import { getAnswerErrorMessage } from '../answerErrorMessages';
import { useFormContext } from '../FormContext';
import { FIELD_TYPES } from '../registry';
import QuestionLabel from './QuestionLabel';
import { useEvaluation } from './useAnswerForm';

/** `rejectionCode` is the server's reason for refusing the answer. It shows until the answer changes. */
const QuestionCard = ({ field, path, isChecked, rejectionCode }) => {
  const { answerForm } = useFormContext();
  const { control } = answerForm.form;
  const { field: input, fieldState } = useController({ control, name: path });
  const { Input, Badge, isBadgeVisible, isTyped } = FIELD_TYPES[field.type];

  const value = input.value ?? null;
  const isErrorVisible = fieldState.isTouched || isChecked;
  const validationCode = useEvaluation(
    answerForm,
    ({ errors }) => isErrorVisible && errors[path],
  );
  const errorCode =
    validationCode || (rejectionCode && !fieldState.isDirty && rejectionCode);

  const changeValue = rawValue => {
    input.onChange(rawValue);
    if (!isTyped) {
      input.onBlur();
    }
  };

  const hasBadge = isBadgeVisible?.(value, field) ?? Boolean(Badge);
  const tags = (hasBadge || field.isPersonal) && (
    <Row gap="sm">
      {hasBadge && <Badge field={field} value={value} />}
      {field.isPersonal && (
        <Tag icon="lock-outline" label={i18next.t('fields.personal')} />
      )}
    </Row>
  );

  return (
    <Card role="group" testID={`question-${path}`} gap="sm" padding="lg">
      <TaggedRow tag={tags} align="flex-start">
        <QuestionLabel field={field} />
      </TaggedRow>
      <Input
        field={field}
        path={path}
        value={value}
        hasError={Boolean(errorCode)}
        onChange={changeValue}
        onBlur={input.onBlur}
      />
      <InputError
        message={errorCode && getAnswerErrorMessage(errorCode, field)}
      />
    </Card>
  );
};

export default memo(QuestionCard);
