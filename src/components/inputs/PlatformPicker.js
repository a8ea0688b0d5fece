import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import useSheet from '../sheets/useSheet';
import SelectBox from './SelectBox';

const NO_SELECTION = '';

const styles = StyleSheet.create({
  transparentOverlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
  },
});

/**
 * Picks one option id with the platform's picker. On iOS that is a wheel in a sheet.
 * Elsewhere the picker opens its own dialog, so it lies transparent over the SelectBox.
 */
const PlatformPicker = ({ label, options, value, onChange, ...boxProps }) => {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const sheet = useSheet();
  const placeholder = t('fields.chooseOne');
  const text = options.find(option => option.id === value)?.label;

  const renderPicker = props => (
    <Picker
      // The native pickers ignore aria-label.
      accessibilityLabel={label}
      selectedValue={value ?? NO_SELECTION}
      onValueChange={optionId => onChange(optionId || null)}
      {...props}
    >
      <Picker.Item label={placeholder} value={NO_SELECTION} />
      {options.map(option => (
        <Picker.Item key={option.id} label={option.label} value={option.id} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    const overlay = renderPicker({
      prompt: label,
      style: styles.transparentOverlay,
    });
    return (
      <SelectBox
        label={label}
        text={text}
        placeholder={placeholder}
        overlay={overlay}
        {...boxProps}
      />
    );
  }
  return (
    <>
      <SelectBox
        label={label}
        text={text}
        placeholder={placeholder}
        onPress={sheet.open}
        {...boxProps}
      />
      <Sheet
        sheet={sheet}
        title={label}
        isScrollable={false}
        isDraggable={false}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        {renderPicker({
          itemStyle: { color: colors.text, fontFamily: fonts.regular },
        })}
      </Sheet>
    </>
  );
};

export default PlatformPicker;
