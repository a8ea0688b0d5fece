import { useTranslation } from 'react-i18next';
import { PLACE_IMPORT_URL } from '../../api/places';
import ImportFlow from '../../components/imports/ImportFlow';
import Screen from '../../components/screen/Screen';

const PlaceImportScreen = () => {
  const { t } = useTranslation();
  const columns = [
    {
      key: 'name',
      label: t('places.name'),
      example: t('places.nameExample'),
      isRequired: true,
    },
    {
      key: 'address',
      label: t('places.address'),
      example: t('places.addressExample'),
      isRequired: false,
    },
    {
      key: 'lat',
      label: t('places.latitude'),
      example: '51.45036',
      isRequired: true,
    },
    {
      key: 'lng',
      label: t('places.longitude'),
      example: '-2.59764',
      isRequired: true,
    },
  ];

  return (
    <Screen title={t('places.import')}>
      <ImportFlow
        url={PLACE_IMPORT_URL}
        columns={columns}
        description={t('places.importDescription')}
      />
    </Screen>
  );
};

export default PlaceImportScreen;
