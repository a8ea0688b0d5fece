const AUTOSAVE_DELAY_MS = 400;

/**
 * Schedules the saves of one open form. `writeDraft` and `writeSubmission` store its
 * current values. The status is empty, saving, saved or failed.
 */
export const createDraftWriter = ({
  writeDraft,
  writeSubmission,
  initialStatus,
  onError,
}) => {
  const listeners = new Set();
  let status = initialStatus;
  let changeCount = 0;
  let savedChangeCount = 0;
  let isStopped = false;
  let timer = null;

  const hasUnsavedChanges = () => !isStopped && savedChangeCount < changeCount;

  const setStatus = nextStatus => {
    status = nextStatus;
    listeners.forEach(listener => listener());
  };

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
      setStatus('failed');
      onError(error);
      return false;
    }

    savedChangeCount = savingChangeCount;
    if (savedChangeCount === changeCount) {
      setStatus('saved');
    }
    return true;
  };

  // Later changes do not restart the timer, so continuous typing is saved too.
  const handleChange = () => {
    changeCount += 1;
    setStatus('saving');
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
    getStatus: () => status,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hasChanges: () => changeCount > 0,
  };
};
