import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import BottomBar from '../../components/screen/BottomBar';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import SortableList from '../../components/SortableList';
import Text from '../../components/Text';
import { showToast } from '../../components/Toast';
import useAsyncAction from '../../hooks/useAsyncAction';
import useDiscardConfirmation from '../../hooks/useDiscardConfirmation';
import { useReorderWidgetsMutation } from '../../store/endpoints/dashboards';
import { selectDashboard } from '../../store/selectors/dashboards';
import { selectTemplates } from '../../store/selectors/templates';
import { CHART_ICONS } from './widgetDisplay';

const styles = StyleSheet.create({
  row: { paddingEnd: 0, paddingVertical: 8 },
});

const WidgetOrderScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dashboard = useSelector(selectDashboard);
  const templates = useSelector(selectTemplates);
  const [initialWidgets] = useState(() =>
    dashboard.items.map(item => item.widget),
  );
  const [widgets, setWidgets] = useState(initialWidgets);
  const [reorderWidgets] = useReorderWidgetsMutation();
  const { discardSheet, allowLeaving } = useDiscardConfirmation(
    !shallowEqual(widgets, initialWidgets),
  );

  const [saveOrder, isSaving] = useAsyncAction(async () => {
    await reorderWidgets(widgets.map(widget => widget.id)).unwrap();
    showToast(t('dashboards.order.saved'));
    allowLeaving();
    navigation.goBack();
  });

  const renderWidget = (widget, _index, dragHandle) => (
    <Card>
      <ListRow
        icon={CHART_ICONS[widget.chart]}
        title={widget.title}
        subtitle={templates.find(({ id }) => id === widget.templateId)?.name}
        trailing={dragHandle}
        style={styles.row}
      />
    </Card>
  );

  return (
    <Screen title={t('dashboards.actions.reorder')}>
      <OfflineBanner message={t('dashboards.order.offline')} />
      <SortableList
        items={widgets}
        renderItem={renderWidget}
        onReorder={setWidgets}
        header={<Text color="textMuted">{t('dashboards.order.hint')}</Text>}
      />
      <BottomBar>
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={saveOrder}
        />
      </BottomBar>
      <ConfirmSheet sheet={discardSheet} />
    </Screen>
  );
};

export default WidgetOrderScreen;
