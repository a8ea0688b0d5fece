const AUTOSAVE_DELAY_MS = 400;

/**
 * Schedules the saves of one open form. `writeDraft` and `writeSubmission` store its
 * current values. `onStatusChange(status, error)` reports saving, saved or failed.
 */
export const createDraftWriter = ({
  writeDraft,
  writeSubmission,
  onStatusChange,
}) => {
  let changeCount = 0;
  let savedChangeCount = 0;
  let isStopped = false;
  let timer = null;

  const hasUnsavedChanges = () => !isStopped && savedChangeCount < changeCount;

  const cancelTimer = () => {
    clearTimeout(timer);
    timer = null;
  };

  /** Resolves to whether the changes made so far are stored. */
  const saveNow = async () => {
    cancelTimer();
    if (!hasUnsavedChanges()) {
      return true;
    }

    const savingChangeCount = changeCount;
    try {
      await writeDraft();
    } catch (error) {
      onStatusChange('failed', error);
      return false;
    }

    savedChangeCount = savingChangeCount;
    if (savedChangeCount === changeCount) {
      onStatusChange('saved');
    }
    return true;
  };

  // Later changes do not restart the timer, so continuous typing is saved too.
  const handleChange = () => {
    changeCount += 1;
    onStatusChange('saving');
    timer ??= setTimeout(saveNow, AUTOSAVE_DELAY_MS);
  };

  const stopSaving = () => {
    cancelTimer();
    isStopped = true;
  };

  const submitNow = async () => {
    stopSaving();
    try {
      await writeSubmission();
    } catch (error) {
      isStopped = false;
      await saveNow();
      throw error;
    }
  };

  return {
    handleChange,
    saveNow,
    submitNow,
    stopSaving,
    hasUnsavedChanges,
    hasChanges: () => changeCount > 0,
  };
};
