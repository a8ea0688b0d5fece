import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { UNSENT_STATUSES } from '../../../../domain/dataViews/localSubmissions';
import useAsyncAction from '../../../../hooks/useAsyncAction';
import useHasRight from '../../../../hooks/useHasRight';
import { savePreferences } from '../../../../store/preferencesSlice';
import { selectViewableTemplates } from '../../../../store/selectors/dataViews';
import { selectDirectory } from '../../../../store/selectors/directory';
import { makeStyles } from '../../../../theme';
import DateFilter from './DateFilter';
import FilterChip from './FilterChip';
import OptionFilter from './OptionFilter';

const TemplateFilter = ({ value, onChange }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [savePreference] = useAsyncAction(recordsTemplateId =>
    dispatch(savePreferences({ recordsTemplateId })),
  );
  const options = useSelector(selectViewableTemplates).map(
    ({ id, name, status }) => ({
      id,
      label: name,
      hint: status === 'archived' && t('records.filters.archived'),
    }),
  );

  const selectTemplate = templateId => {
    onChange(templateId);
    savePreference(templateId);
  };

  return (
    <OptionFilter
      name={t('records.filters.form')}
      options={options}
      value={value}
      onChange={selectTemplate}
    />
  );
};

const AuthorFilter = props => {
  const { t } = useTranslation();
  const options = [
    { id: undefined, label: t('records.filters.anyAuthor') },
    ...useSelector(selectDirectory).map(({ id, displayName }) => ({
      id,
      label: displayName,
    })),
  ];

  return (
    <OptionFilter
      name={t('records.filters.author')}
      options={options}
      {...props}
    />
  );
};

const StatusFilter = ({ canViewAll, ...props }) => {
  const { t } = useTranslation();
  const statuses = [
    'synced',
    ...(canViewAll ? ['deleted'] : []),
    ...UNSENT_STATUSES,
  ];
  const options = [
    { id: undefined, label: t('records.filters.anyStatus') },
    ...statuses.map(id => ({
      id,
      label: t(`submission.status.${id}`),
      hint: UNSENT_STATUSES.includes(id) && t('records.filters.onThisPhone'),
    })),
  ];

  return (
    <OptionFilter
      name={t('records.filters.status')}
      options={options}
      {...props}
    />
  );
};

const FilterBar = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const canViewAll = useHasRight('viewAll');

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <TemplateFilter
          value={filters.templateId}
          onChange={templateId => onChange({ templateId, bounds: undefined })}
        />
        {filters.bounds && (
          <FilterChip
            name={t('common.remove')}
            label={t('records.filters.area')}
            icon="map-marker-outline"
            trailingIcon="close"
            isSelected
            onPress={() => onChange({ bounds: undefined })}
          />
        )}
        <DateFilter from={filters.from} to={filters.to} onChange={onChange} />
        {canViewAll && (
          <AuthorFilter
            value={filters.authorId}
            onChange={authorId => onChange({ authorId })}
          />
        )}
        <StatusFilter
          canViewAll={canViewAll}
          value={filters.status}
          onChange={status => onChange({ status })}
        />
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));

export default FilterBar;
