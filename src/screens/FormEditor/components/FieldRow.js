import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import IconBadge from '../../../components/IconBadge';
import InputError from '../../../components/inputs/InputError';
import { Column, Row } from '../../../components/Layout';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { FIELD_TYPES } from '../../../fields/registry';
import { makeStyles } from '../../../theme';
import { getFieldLabel, getProblemMessage } from '../descriptions';

const FieldLabel = ({ field, variant }) => {
  const { t } = useTranslation();

  return (
    <Text
      variant={variant}
      color={field.label ? 'text' : 'textMuted'}
      numberOfLines={3}
    >
      {getFieldLabel(field)}
      {field.required && (
        <Text
          variant={variant}
          color="error"
          role="img"
          aria-label={t('fields.required')}
        >
          {'\u00a0*'}
        </Text>
      )}
    </Text>
  );
};

const FieldNotes = ({ conditionText, problemCode }) => {
  const styles = useStyles();

  return (
    Boolean(conditionText || problemCode) && (
      <Column gap="xs" style={styles.notes}>
        {conditionText && (
          <Row>
            <Tag tone="accent" icon="source-branch" label={conditionText} />
          </Row>
        )}
        <InputError message={problemCode && getProblemMessage(problemCode)} />
      </Column>
    )
  );
};

const SectionSummary = memo(({ field, childCount, onOpen, ...noteProps }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable onPress={() => onOpen(field.id)} style={styles.section}>
      <Row gap="sm">
        <Column fill>
          <FieldLabel field={field} variant="sectionTitle" />
        </Column>
        {field.isRepeating ? (
          <Tag
            tone="accent"
            icon="repeat"
            label={t('formEditor.summary.repeats')}
          />
        ) : (
          <Text variant="caption" color="textMuted">
            {t('formEditor.summary.fields', { count: childCount })}
          </Text>
        )}
      </Row>
      <FieldNotes {...noteProps} />
    </Touchable>
  );
});

const QuestionSummary = memo(
  ({ field, description, conditionText, problemCode, onOpen }) => {
    const styles = useStyles();

    return (
      <Touchable onPress={() => onOpen(field.id)} style={styles.question}>
        <IconBadge
          icon={FIELD_TYPES[field.type].icon}
          tone={problemCode ? 'error' : 'accent'}
        />
        <Column fill>
          <FieldLabel field={field} variant="label" />
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
          <FieldNotes conditionText={conditionText} problemCode={problemCode} />
        </Column>
      </Touchable>
    );
  },
);

const FieldRow = ({ dragHandle, ...props }) => {
  const styles = useStyles();

  if (props.field.type === 'section') {
    return (
      <Row>
        <SectionSummary {...props} />
        {dragHandle}
      </Row>
    );
  }
  return (
    <Card style={props.problemCode && styles.invalid}>
      <Row style={!dragHandle && styles.withoutHandle}>
        <QuestionSummary {...props} />
        {dragHandle}
      </Row>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  section: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  question: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  withoutHandle: { paddingEnd: spacing.md },
  notes: { marginTop: spacing.xs },
  invalid: { borderColor: colors.error },
}));

export default FieldRow;
