import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/screen/Screen';

const STATUS_KEYS = {
  saving: 'formFill.saving',
  saved: 'formFill.saved',
  failed: 'formFill.notSaved',
};

const SaveStatus = ({ writer }) => {
  const { t } = useTranslation();
  const status = useSyncExternalStore(writer.subscribe, writer.getStatus);

  return t(STATUS_KEYS[status]);
};

/** A Screen with the writer's status as its subtitle. A new status re-renders only that text. */
const SaveStatusScreen = ({ writer, ...props }) => {
  const hasStatus = useSyncExternalStore(
    writer.subscribe,
    () => writer.getStatus() in STATUS_KEYS,
  );

  return (
    <Screen subtitle={hasStatus && <SaveStatus writer={writer} />} {...props} />
  );
};

export default SaveStatusScreen;
