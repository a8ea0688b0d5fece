import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ImportFlow from '../../components/imports/ImportFlow';
import Screen from '../../components/screen/Screen';
import { MEMBERSHIP_TAGS } from '../../store/endpoints/groups';
import { onlineApi } from '../../store/onlineApi';

const COLUMNS = [
  { key: 'name', isRequired: true },
  { key: 'email', isRequired: true },
  { key: 'groups', isRequired: false },
  { key: 'phone', isRequired: false },
];

const UserImportScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <Screen title={t('people.import.title')}>
      <ImportFlow
        url="/users/import"
        columns={COLUMNS.map(column => ({
          ...column,
          label: t(`people.import.columns.${column.key}.label`),
          example: t(`people.import.columns.${column.key}.example`),
        }))}
        description={t('people.import.description')}
        onImported={() =>
          dispatch(onlineApi.util.invalidateTags(MEMBERSHIP_TAGS))
        }
      />
    </Screen>
  );
};

export default UserImportScreen;
