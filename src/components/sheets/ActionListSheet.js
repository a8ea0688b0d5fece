import { StyleSheet, View } from 'react-native';
import useAsyncAction from '../../hooks/useAsyncAction';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import Sheet from './Sheet';

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 6 },
});

/** Each action is `{ icon, label, hint, isDestructive, onPress }`. It runs after the sheet has closed. */
const ActionListSheet = ({ sheet, title, actions }) => {
  const [runAction] = useAsyncAction(async action => {
    await sheet.close();
    await action.onPress();
  });

  return (
    <Sheet sheet={sheet} title={title}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.key ?? action.label}
            leading={
              <IconBadge
                icon={action.icon}
                tone={action.isDestructive ? 'error' : 'accent'}
              />
            }
            title={action.label}
            subtitle={action.hint}
            trailing={null}
            onPress={() => runAction(action)}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ActionListSheet;
