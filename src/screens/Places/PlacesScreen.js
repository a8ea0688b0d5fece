import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import FloatingButton from '../../components/FloatingButton';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import CachedContent from '../../components/states/CachedContent';
import ErrorState from '../../components/states/ErrorState';
import useHasRight from '../../hooks/useHasRight';
import { formatNumber } from '../../i18n/format';
import { ROUTES } from '../../navigation/routes';
import { selectPlaces } from '../../store/selectors/places';
import PlaceList from './components/PlaceList';

const PlacesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const canEditPlaces = useHasRight('planTasks');
  const count = useSelector(selectPlaces).length;
  const openImport = () => navigation.navigate(ROUTES.placeImport);

  if (!canEditPlaces) {
    return (
      <Screen title={t('places.title')}>
        <ErrorState errorCode="missing_right" />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('places.title')}
      subtitle={
        count > 0 &&
        t('places.totalCount', { count, number: formatNumber(count) })
      }
      action={{
        icon: 'table-arrow-up',
        label: t('places.import'),
        onPress: openImport,
      }}
    >
      <OfflineBanner message={t('places.offline')} />
      <CachedContent name="places">
        <PlaceList
          onOpen={({ id }) =>
            navigation.navigate(ROUTES.placeEditor, { placeId: id })
          }
          onImport={openImport}
        />
        <FloatingButton
          label={t('places.add')}
          onPress={() => navigation.navigate(ROUTES.placeEditor)}
        />
      </CachedContent>
    </Screen>
  );
};

export default PlacesScreen;
