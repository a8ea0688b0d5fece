import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import InputError from '../../components/inputs/InputError';
import { Column, Row } from '../../components/Layout';
import Tag from '../../components/Tag';
import TaggedRow from '../../components/TaggedRow';
import Text from '../../components/Text';
import { getAnswerErrorMessage } from '../answerErrorMessages';
import { useFormContext } from '../FormContext';
import { FIELD_TYPES } from '../registry';

/** `rejectionCode` is the server's reason for refusing the answer. It shows until the answer changes. */
const QuestionCard = ({ field, path, isChecked, rejectionCode }) => {
  const { t } = useTranslation();
  const { control } = useFormContext().answerForm.form;
  const { field: input, fieldState } = useController({ control, name: path });
  const { Input, Badge, isTyped } = FIELD_TYPES[field.type];

  const value = input.value ?? null;
  const validationCode =
    (fieldState.isTouched || isChecked) && fieldState.error?.type;
  const errorCode =
    validationCode || (rejectionCode && !fieldState.isDirty && rejectionCode);

  const changeValue = rawValue => {
    input.onChange(rawValue);
    if (!isTyped) {
      input.onBlur();
    }
  };

  const tags = (Badge || field.isPersonal) && (
    <Row gap="sm">
      {Badge && <Badge field={field} value={value} />}
      {field.isPersonal && (
        <Tag icon="lock-outline" label={t('fields.personal')} />
      )}
    </Row>
  );

  return (
    <Card role="group" testID={`question-${path}`} gap="sm" padding="lg">
      <TaggedRow tag={tags} align="flex-start">
        <Column gap="xs">
          <Text variant="label">
            {field.label}
            {field.required && (
              <Text
                variant="label"
                color="error"
                aria-label={t('fields.required')}
                role="img"
              >
                {'\u00a0*'}
              </Text>
            )}
          </Text>
          {Boolean(field.hint) && (
            <Text variant="caption" color="textMuted">
              {field.hint}
            </Text>
          )}
        </Column>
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
