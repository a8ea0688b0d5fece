import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import InputError from '../../../components/inputs/InputError';
import TextInput from '../../../components/inputs/TextInput';
import { Column, Row } from '../../../components/Layout';
import useSheet from '../../../components/sheets/useSheet';
import Text from '../../../components/Text';
import { parseHexColor } from '../../../domain/branding';
import useIsTextLarge from '../../../hooks/useIsTextLarge';
import { makeStyles } from '../../../theme';
import { BRAND_SWATCHES } from '../../../theme/swatches';
import ColorPickerSheet from './ColorPickerSheet';
import SwatchList from './SwatchList';

/** `name` is primaryColor or secondaryColor. `color` is the input's last valid value. */
const ColorField = ({ name, color }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const pickerSheet = useSheet();
  const label = t(`branding.${name}`);
  const { field, fieldState } = useController({
    name,
    rules: {
      validate: text =>
        parseHexColor(text) !== null || t('branding.color.invalid'),
    },
  });

  const normalizeText = () => {
    field.onChange(parseHexColor(field.value) ?? field.value);
    field.onBlur();
  };

  return (
    <Column gap="xs" style={styles.field}>
      <Column gap="sm" style={styles.inputArea}>
        <Row wrap gap="sm">
          <Text
            variant="label"
            style={isTextLarge ? styles.fullWidthLabel : styles.label}
          >
            {label}
          </Text>
          <TextInput
            ref={field.ref}
            label={t('branding.color.hex', { name: label })}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={normalizeText}
            hasError={fieldState.invalid}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            maxFontSizeMultiplier={1.2}
            style={styles.input}
            trailing={
              <IconButton
                icon="eyedropper-variant"
                size={22}
                color="accent"
                label={t('branding.color.openPicker', { name: label })}
                onPress={pickerSheet.open}
              />
            }
          />
        </Row>
        <InputError message={fieldState.error?.message} />
      </Column>
      <SwatchList
        label={label}
        swatches={BRAND_SWATCHES[name]}
        value={color}
        onChange={field.onChange}
      />
      {pickerSheet.isOpen && (
        <ColorPickerSheet
          sheet={pickerSheet}
          title={label}
          initialColor={color}
          onSelect={field.onChange}
        />
      )}
    </Column>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  field: { paddingVertical: spacing.sm },
  inputArea: { paddingHorizontal: spacing.lg },
  label: { flexGrow: 1, flexBasis: 80 },
  fullWidthLabel: { width: '100%' },
  input: { width: 164 },
}));

export default ColorField;
