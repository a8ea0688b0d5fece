import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../../components/Toast';
import {
  buildBrandingDraft,
  getBrandingChanges,
} from '../../../domain/branding';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useOrganisationLogo from '../../../hooks/useOrganisationLogo';
import { selectOrganisation } from '../../../store/sessionSlice';
import { saveBranding } from '../../../sync/branding';

/** The unsaved brand. `onInvalid` runs when a save is refused for an invalid input. */
const useBrandingForm = ({ onInvalid }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const organisation = useSelector(selectOrganisation);
  const logo = useOrganisationLogo(organisation);
  const [savedDraft, setSavedDraft] = useState(() =>
    buildBrandingDraft(organisation, logo),
  );
  const form = useForm({ defaultValues: savedDraft, mode: 'onTouched' });
  const changes = getBrandingChanges(
    savedDraft,
    useWatch({ control: form.control }),
  );

  // The form is not reset after a save, so an edit made during the request stays as unsaved.
  const saveDraft = async draft => {
    await dispatch(saveBranding(getBrandingChanges(savedDraft, draft)));
    setSavedDraft(draft);
    showToast(t('branding.saved'));
  };
  const [saveChanges, isSaving] = useAsyncAction(
    form.handleSubmit(saveDraft, onInvalid),
  );

  return {
    form,
    hasChanges: Object.keys(changes).length > 0,
    saveChanges,
    isSaving,
  };
};

export default useBrandingForm;
