import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { Column } from '../Layout';
import Text from '../Text';
import Touchable from '../Touchable';
import InputBox from './InputBox';

/** Shows a picked value and opens its picker. With `onClear`, a value can be removed. */
const SelectBox = ({
  label,
  text,
  placeholder,
  icon,
  hasError,
  onPress,
  onClear,
  overlay,
  style,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isClearable = Boolean(text && onClear);

  return (
    <InputBox hasError={hasError} style={style}>
      <Column fill>
        <Touchable
          aria-label={t('common.pair', {
            first: label,
            second: text || placeholder,
          })}
          aria-hidden={Boolean(overlay)}
          tabIndex={overlay ? -1 : 0}
          onPress={() => onPress?.()}
          style={styles.button}
        >
          {icon && <Icon name={icon} size={20} color="textMuted" />}
          <Text
            variant="input"
            color={text ? 'text' : 'textMuted'}
            numberOfLines={3}
            style={styles.text}
          >
            {text || placeholder}
          </Text>
          {!isClearable && !icon && (
            <Icon name="chevron-down" color="textMuted" />
          )}
        </Touchable>
        {overlay}
      </Column>
      {isClearable && (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.clearNamed', { name: label })}
          onPress={onClear}
        />
      )}
    </InputBox>
  );
};

const useStyles = makeStyles(({ sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
  },
  text: { flex: 1 },
}));

export default SelectBox;
