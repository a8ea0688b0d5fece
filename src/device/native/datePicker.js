import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const openAndroidDialog = (mode, value) =>
  new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );

/** Android has no combined dialog, so `datetime` asks for the date and then the time. */
const openDialog = async ({ mode, value }) => {
  if (mode !== 'datetime') {
    return openAndroidDialog(mode, value);
  }
  const date = await openAndroidDialog('date', value);
  return date && openAndroidDialog('time', date);
};

const InlinePicker = ({ mode, value, onChange, theme }) => (
  <DateTimePicker
    mode={mode}
    value={value}
    display={mode === 'time' ? 'spinner' : 'inline'}
    themeVariant={theme.mode}
    accentColor={theme.colors.accent}
    onValueChange={(_, date) => onChange(date)}
  />
);

/**
 * `mode` is 'date', 'time' or 'datetime', and values are Dates. A platform offers either
 * `openDialog`, which resolves to null when dismissed, or `InlinePicker` for the app's own sheet.
 */
export default Platform.OS === 'android' ? { openDialog } : { InlinePicker };
