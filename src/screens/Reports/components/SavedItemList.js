import { useTranslation } from 'react-i18next';
import FloatingButton from '../../../components/FloatingButton';
import { Column } from '../../../components/Layout';
import List from '../../../components/screen/List';
import EmptyState from '../../../components/states/EmptyState';
import QueryContent from '../../../components/states/QueryContent';

/** The list of schedules or layouts, with its add button. `textKey` is the i18n prefix. */
const SavedItemList = ({ query, textKey, icon, renderItem, onAdd }) => {
  const { t } = useTranslation();
  const addAction = {
    icon: 'plus',
    label: t(`${textKey}.new`),
    onPress: onAdd,
  };

  return (
    <QueryContent query={query}>
      {({ items }) => (
        <Column fill>
          <List
            items={items}
            renderItem={renderItem}
            onRefresh={query.refetch}
            hasFloatingButton
            empty={
              <EmptyState
                icon={icon}
                title={t(`${textKey}.emptyTitle`)}
                message={t(`${textKey}.emptyMessage`)}
                action={addAction}
              />
            }
          />
          {items.length > 0 && <FloatingButton {...addAction} />}
        </Column>
      )}
    </QueryContent>
  );
};

export default SavedItemList;
