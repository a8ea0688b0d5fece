import { useState } from 'react';
import { useStore } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import Screen from '../../components/screen/Screen';
import QueryContent from '../../components/states/QueryContent';
import { useMenuLabel } from '../../hooks/useMenu';
import useTemplateVersion from '../../hooks/useTemplateVersion';
import { selectRecord } from '../../store/queueSlice';
import DraftForm from './components/DraftForm';

/**
 * Route params: `{ draftId }` resumes a draft; with `isUnchangedCopy`, leaving without a change
 * removes it. `{ newDraft }` starts one from `templateId`, `templateVersion` and any initial attributes.
 */
const FormFillScreen = ({ route }) => {
  const { draftId, newDraft, isUnchangedCopy } = route.params;
  const store = useStore();
  // Read once: from here on the form owns the values, and autosave must not re-render it.
  const [draft] = useState(() =>
    draftId
      ? selectRecord(store.getState(), draftId)
      : { id: generateUuid(), values: {}, ...newDraft },
  );
  const versionQuery = useTemplateVersion(draft);
  const title = useMenuLabel('forms');

  if (!versionQuery.currentData) {
    return (
      <Screen title={title}>
        <QueryContent query={versionQuery} />
      </Screen>
    );
  }
  return (
    <DraftForm
      draft={draft}
      version={versionQuery.currentData}
      isUnchangedCopy={isUnchangedCopy}
    />
  );
};

export default FormFillScreen;
