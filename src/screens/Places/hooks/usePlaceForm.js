import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showErrorToast, showToast } from '../../../components/Toast';
import { parsePastedPosition } from '../../../domain/location/pastedPositions';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useDiscardConfirmation from '../../../hooks/useDiscardConfirmation';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatCoordinates } from '../../../i18n/formatLocation';
import { createPlace, updatePlace } from '../../../sync/places/changes';

const buildBody = ({ name, address, positionText }, place) => {
  // The text is rounded, so the stored coordinates are kept unless it was edited.
  const isPositionUnchanged =
    place && positionText === formatCoordinates(place);
  const { lat, lng } = isPositionUnchanged
    ? place
    : parsePastedPosition(positionText);
  return { name, address, lat, lng };
};

/** `place` is undefined for a new place. `onSaved(savedPlace)` leaves the screen. */
const usePlaceForm = (place, onSaved) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: {
      name: place?.name ?? '',
      address: place?.address ?? '',
      positionText: place ? formatCoordinates(place) : '',
    },
  });
  const { discardSheet, allowLeaving } = useDiscardConfirmation(
    form.formState.isDirty,
  );

  const sendValues = async values => {
    const body = buildBody(values, place);
    const savedPlace = await dispatch(
      place ? updatePlace({ id: place.id, ...body }) : createPlace(body),
    );
    showToast(t('places.savedToast'));
    allowLeaving();
    if (navigation.isFocused()) {
      onSaved(savedPlace);
    }
  };

  const showError = ({ code }) => {
    if (code === 'place_exists') {
      form.setError(
        'name',
        { message: getErrorMessage(code) },
        { shouldFocus: true },
      );
    } else {
      showErrorToast(code);
    }
  };

  const [savePlace, isSaving] = useAsyncAction(form.handleSubmit(sendValues), {
    onError: showError,
  });

  return { form, savePlace, isSaving, discardSheet };
};

export default usePlaceForm;
