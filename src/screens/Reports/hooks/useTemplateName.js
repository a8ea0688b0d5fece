import { useSelector } from 'react-redux';
import { selectTemplates } from '../../../store/selectors/templates';

const useTemplateName = templateId =>
  useSelector(
    state => selectTemplates(state).find(({ id }) => id === templateId)?.name,
  );

export default useTemplateName;
