import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectTemplates } from '../store/selectors/templates';
import { refreshNow } from '../sync/synchronize';

const isArchived = template => template.status === 'archived';

/** The templates that have a published version, archived ones last. */
const usePublishedTemplates = () => {
  const dispatch = useDispatch();
  const templates = useSelector(selectTemplates).filter(
    ({ version }) => version > 0,
  );

  // A template may have been published since the last refresh.
  useEffect(() => {
    dispatch(refreshNow());
  }, [dispatch]);

  return [
    ...templates.filter(template => !isArchived(template)),
    ...templates.filter(isArchived),
  ];
};

export default usePublishedTemplates;
