import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../../../store/preferencesSlice';
import {
  selectUnsentRecords,
  selectViewableTemplates,
} from '../../../store/selectors/dataViews';
import { selectCachedSubmissions } from '../../../store/selectors/submissions';

const NO_FILTERS = {
  from: undefined,
  to: undefined,
  authorId: undefined,
  status: undefined,
  bounds: undefined,
};

/** The template that was last chosen here, else the one last filled in, else the first. */
const selectDefaultTemplateId = state => {
  const templates = selectViewableTemplates(state);
  const { recordsTemplateId } = selectPreferences(state);
  // Preferences outlive a session, so the id can be another organisation's.
  if (templates.some(({ id }) => id === recordsTemplateId)) {
    return recordsTemplateId;
  }

  const latest =
    selectUnsentRecords(state)[0] ?? selectCachedSubmissions(state)[0];
  return latest?.templateId ?? templates[0]?.id;
};

/** The filters are the route's params. */
const useFilters = params => {
  const navigation = useNavigation();
  const defaultTemplateId = useSelector(selectDefaultTemplateId);
  // A later sync must not switch the template under the user.
  const [initialTemplateId] = useState(defaultTemplateId);
  const templateId =
    params?.templateId ?? initialTemplateId ?? defaultTemplateId;
  const filters = useMemo(
    () => ({ ...params, templateId }),
    [params, templateId],
  );

  return {
    filters,
    hasFilters: Object.keys(NO_FILTERS).some(name => filters[name]),
    updateFilters: changes => navigation.setParams(changes),
    clearFilters: () => navigation.setParams(NO_FILTERS),
  };
};

export default useFilters;
