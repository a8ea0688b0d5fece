import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { ROUTES } from '../../../navigation/routes';
import { useListReportLayoutsQuery } from '../../../store/endpoints/reports';
import useTemplateName from '../hooks/useTemplateName';
import { joinDetails } from '../reportDisplay';
import SavedItemList from './SavedItemList';

const LAYOUT_ICON = 'view-column-outline';

const LayoutCard = ({ layout, onPress }) => {
  const { t } = useTranslation();
  const templateName = useTemplateName(layout.templateId);

  return (
    <Card>
      <ListRow
        icon={LAYOUT_ICON}
        title={layout.name}
        subtitle={joinDetails(
          templateName,
          t('reports.layouts.columnCount', { count: layout.columns.length }),
        )}
        onPress={onPress}
      />
    </Card>
  );
};

const LayoutList = () => {
  const navigation = useNavigation();
  const query = useListReportLayoutsQuery();
  const openEditor = layout =>
    navigation.navigate(ROUTES.reportLayoutEditor, { layout });

  return (
    <SavedItemList
      query={query}
      textKey="reports.layouts"
      icon={LAYOUT_ICON}
      onAdd={openEditor}
      renderItem={layout => (
        <LayoutCard layout={layout} onPress={() => openEditor(layout)} />
      )}
    />
  );
};

export default LayoutList;
