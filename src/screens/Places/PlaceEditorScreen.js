import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import BottomBar from '../../components/screen/BottomBar';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { selectPlace } from '../../store/selectors/places';
import PlaceInputs from './components/PlaceInputs';
import usePlaceArchiving from './hooks/usePlaceArchiving';
import usePlaceForm from './hooks/usePlaceForm';

/** Route params: optionally `placeId` to edit, or `returnRoute`, which receives `addedPlaceId`. */
const PlaceEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { placeId, returnRoute } = route.params ?? {};
  const place = useSelector(state => selectPlace(state, placeId));

  const closeEditor = ({ id }) =>
    returnRoute
      ? navigation.popTo(returnRoute, { addedPlaceId: id }, { merge: true })
      : navigation.goBack();

  const { form, savePlace, isSaving, discardSheet } = usePlaceForm(
    place,
    closeEditor,
  );
  const { archiveSheet, toggleArchived, isArchiving } =
    usePlaceArchiving(place);

  return (
    <Screen title={t(place ? 'places.editTitle' : 'places.newTitle')}>
      <OfflineBanner message={t('places.offline')} />
      <ScrollContent>
        {place?.isArchived && (
          <Notice icon="archive-outline" message={t('places.archivedNotice')} />
        )}
        <PlaceInputs form={form} />
      </ScrollContent>
      <BottomBar>
        {place && (
          <Button
            variant="outline"
            label={t(place.isArchived ? 'places.restore' : 'places.archive')}
            isBusy={isArchiving}
            onPress={toggleArchived}
          />
        )}
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={savePlace}
        />
      </BottomBar>
      <ConfirmSheet sheet={archiveSheet} />
      <ConfirmSheet sheet={discardSheet} />
    </Screen>
  );
};

export default PlaceEditorScreen;
