import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import InputError from '../../../components/inputs/InputError';
import TextInput from '../../../components/inputs/TextInput';
import { Column, Row } from '../../../components/Layout';
import Text from '../../../components/Text';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/formEditor/limits';
import { SCORE_RULE } from '../../../domain/formEditor/numberSettings';
import { makeStyles } from '../../../theme';
import useNumberInput from './useNumberInput';

/** The heading above the score inputs. */
export const ScoreHeading = () => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row aria-hidden style={[styles.row, styles.heading]}>
      <Column style={styles.label} />
      <Text
        variant="captionStrong"
        color="textMuted"
        maxFontSizeMultiplier={1.4}
        style={styles.score}
      >
        {t('formEditor.options.points')}
      </Text>
    </Row>
  );
};

const OptionInput = ({
  option,
  number,
  isScored,
  autoFocus,
  onChange,
  onRemove,
  onSubmit,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('formEditor.options.label', { number });
  const scoreInput = useNumberInput({
    rule: SCORE_RULE,
    value: option.score,
    onChange: score => onChange({ score }),
  });

  return (
    <Column gap="xs">
      <Row style={styles.row}>
        <TextInput
          label={label}
          placeholder={label}
          value={option.label}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          autoFocus={autoFocus}
          enterKeyHint={onSubmit ? 'next' : 'done'}
          onChangeText={text => onChange({ label: text })}
          onSubmitEditing={onSubmit}
          style={styles.label}
        />
        {isScored && (
          <TextInput
            label={t('formEditor.options.score', { number })}
            placeholder={t('formEditor.options.noScore')}
            maxFontSizeMultiplier={1.4}
            style={styles.score}
            {...scoreInput.inputProps}
          />
        )}
        <IconButton
          icon="close"
          size={20}
          label={t('formEditor.options.remove', { number })}
          onPress={onRemove}
        />
      </Row>
      <InputError message={scoreInput.error} />
    </Column>
  );
};

const useStyles = makeStyles(({ sizes, spacing }) => ({
  // The remove button's own padding replaces the card's.
  row: { marginEnd: -spacing.md },
  heading: { paddingEnd: sizes.touchTarget },
  label: { flex: 3 },
  score: { flex: 1, minWidth: 60, marginStart: spacing.sm },
}));

export default OptionInput;
