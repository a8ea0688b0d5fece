import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/screen/Screen';

const STATUS_KEYS = {
  saving: 'formFill.saving',
  saved: 'formFill.saved',
  failed: 'formFill.notSaved',
};

/** A Screen with the writer's status as its subtitle. A new status does not re-render the children. */
const SaveStatusScreen = ({ writer, ...props }) => {
  const { t } = useTranslation();
  const status = useSyncExternalStore(writer.subscribe, writer.getStatus);

  return (
    <Screen
      subtitle={status in STATUS_KEYS && t(STATUS_KEYS[status])}
      {...props}
    />
  );
};

export default SaveStatusScreen;
