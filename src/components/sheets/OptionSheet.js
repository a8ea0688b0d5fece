import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { matchesQuery } from '../../domain/text';
import Button from '../Button';
import OptionRow from '../inputs/OptionRow';
import SearchInput from '../inputs/SearchInput';
import Text from '../Text';
import Sheet, { SheetList } from './Sheet';

export const MAX_OPTIONS_WITHOUT_SEARCH = 12;

// A fixed height keeps the sheet still while the search narrows the list.
const styles = StyleSheet.create({
  searchableList: { height: 420, flexGrow: 0 },
});

const OptionList = ({ options, selectedIds, isMultiple, onSelect }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  return (
    <>
      {isSearchable && (
        <SearchInput
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <SheetList
        data={
          query
            ? options.filter(option => matchesQuery(option.label, query))
            : options
        }
        extraData={selectedIds}
        keyExtractor={option => String(option.id)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        style={isSearchable && styles.searchableList}
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            {t('common.noMatches', { query })}
          </Text>
        }
        renderItem={({ item }) => (
          <OptionRow
            label={item.label}
            hint={item.hint}
            isMultiple={isMultiple}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </>
  );
};

/** Each option is `{ id, label, hint }`. A single choice closes the sheet; a long list is searchable. */
const OptionSheet = ({
  sheet,
  title,
  options,
  selectedIds,
  isMultiple = false,
  onSelect,
}) => {
  const { t } = useTranslation();

  const selectOption = optionId => {
    onSelect(optionId);
    if (!isMultiple) {
      sheet.close();
    }
  };

  return (
    <Sheet
      sheet={sheet}
      title={title}
      isScrollable={false}
      footer={
        isMultiple && <Button label={t('common.done')} onPress={sheet.close} />
      }
    >
      <OptionList
        options={options}
        selectedIds={selectedIds}
        isMultiple={isMultiple}
        onSelect={selectOption}
      />
    </Sheet>
  );
};

export default OptionSheet;
