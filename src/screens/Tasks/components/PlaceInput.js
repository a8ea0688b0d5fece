import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import LabelledInput from '../../../components/inputs/LabelledInput';
import { Select } from '../../../components/inputs/Select';
import { Column, Row } from '../../../components/Layout';
import { ROUTES } from '../../../navigation/routes';
import { selectPlace, selectPlaces } from '../../../store/selectors/places';

// The task's own place stays listed after it is archived, so that the input can name it.
const usePlaceOptions = initialId => {
  const { t } = useTranslation();
  const places = useSelector(selectPlaces);
  const initialPlace = useSelector(
    state => initialId && selectPlace(state, initialId),
  );

  return useMemo(
    () => [
      { id: null, label: t('tasks.editor.noSite') },
      ...(initialPlace?.isArchived ? [initialPlace, ...places] : places).map(
        ({ id, name, address }) => ({
          id,
          label: name,
          hint: address,
        }),
      ),
    ],
    [t, places, initialPlace],
  );
};

const PlaceInput = ({ form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { initialValues, values, errors, changeValues } = form;
  const options = usePlaceOptions(initialValues.placeId);
  const { addedPlaceId } = useRoute().params;

  const selectAddedPlace = useEffectEvent(() =>
    changeValues({ placeId: addedPlaceId }),
  );
  useEffect(() => {
    if (addedPlaceId) {
      selectAddedPlace();
    }
  }, [addedPlaceId]);

  return (
    <LabelledInput label={t('tasks.site')} error={errors.placeId?.message}>
      <Row gap="xs">
        <Column fill>
          <Select
            label={t('tasks.site')}
            icon="map-marker-outline"
            options={options}
            hasError={Boolean(errors.placeId)}
            value={values.placeId}
            onChange={placeId => changeValues({ placeId })}
          />
        </Column>
        <IconButton
          icon="map-marker-plus-outline"
          color="accent"
          label={t('places.add')}
          onPress={() =>
            navigation.navigate(ROUTES.placeEditor, {
              returnRoute: ROUTES.taskEditor,
            })
          }
        />
      </Row>
    </LabelledInput>
  );
};

export default PlaceInput;
