import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';
import TextInput from './TextInput';

const SearchInput = ({ label, value, onChangeText, ...props }) => {
  const { t } = useTranslation();

  return (
    <TextInput
      icon="magnify"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
};

export default SearchInput;
