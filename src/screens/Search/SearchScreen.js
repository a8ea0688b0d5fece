import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MAX_QUERY_LENGTH } from '../../api/search';
import SearchInput from '../../components/inputs/SearchInput';
import Screen from '../../components/screen/Screen';
import EmptyState from '../../components/states/EmptyState';
import { sanitizeText } from '../../domain/text';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { useMenuLabel } from '../../hooks/useMenu';
import { ROUTES } from '../../navigation/routes';
import { selectIsOnline } from '../../store/connectivitySlice';
import { makeStyles } from '../../theme';
import SearchResults from './components/SearchResults';

const DEBOUNCE_DELAY_MS = 200;

const SearchScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useMenuLabel('search');
  const isOnline = useSelector(selectIsOnline);
  const [inputText, setInputText] = useState('');
  const queryText = useDebouncedValue(
    sanitizeText(inputText),
    DEBOUNCE_DELAY_MS,
  );

  const browseAction = {
    label: t('search.browse'),
    onPress: () => navigation.navigate(ROUTES.records),
  };

  if (!isOnline) {
    return (
      <Screen title={title}>
        <ScrollView>
          <EmptyState
            icon="cloud-off-outline"
            tone="warning"
            title={t('search.offline.title')}
            message={t('search.offline.message')}
            action={browseAction}
          />
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen title={title}>
      <View style={styles.searchBar}>
        <SearchInput
          autoFocus
          label={t('search.label')}
          maxLength={MAX_QUERY_LENGTH}
          value={inputText}
          onChangeText={setInputText}
        />
      </View>
      {queryText ? (
        <SearchResults queryText={queryText} />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        >
          <EmptyState
            icon="text-search"
            title={t('search.start.title')}
            message={t('search.start.message')}
            action={{ ...browseAction, variant: 'outline' }}
          />
        </ScrollView>
      )}
    </Screen>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  searchBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default SearchScreen;
