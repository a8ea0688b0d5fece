import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { useTheme } from '../../theme';
import Button from '../Button';
import { Column } from '../Layout';
import Sheet from '../sheets/Sheet';
import useSheet from '../sheets/useSheet';
import SelectBox from './SelectBox';

const MODES = {
  date: { icon: 'calendar-blank-outline', placeholderKey: 'fields.chooseDate' },
  time: { icon: 'clock-outline', placeholderKey: 'fields.chooseTime' },
  datetime: {
    icon: 'calendar-clock-outline',
    placeholderKey: 'fields.chooseDateTime',
  },
};

/** Picks a Date with the phone's picker. `value` may be null. Other props go to SelectBox. */
const DateTimeInput = ({
  mode,
  label,
  value,
  onChange,
  onBeforeOpen,
  ...boxProps
}) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { openDialog, InlinePicker } = useDevice().datePicker;
  const sheet = useSheet();
  const [pendingDate, setPendingDate] = useState(null);

  const [openPicker] = useAsyncAction(async () => {
    await onBeforeOpen?.();
    const initialDate = value ?? new Date();
    if (InlinePicker) {
      setPendingDate(initialDate);
      sheet.open();
      return;
    }

    const date = await openDialog({ mode, value: initialDate });
    if (date) {
      onChange(date);
    }
  });

  const confirmDate = () => {
    onChange(pendingDate);
    sheet.close();
  };

  return (
    <>
      <SelectBox
        label={label}
        icon={MODES[mode].icon}
        placeholder={t(MODES[mode].placeholderKey)}
        onPress={openPicker}
        {...boxProps}
      />
      {sheet.isOpen && (
        <Sheet
          sheet={sheet}
          title={label}
          isDraggable={false}
          footer={<Button label={t('common.done')} onPress={confirmDate} />}
        >
          <Column align="center">
            <InlinePicker
              mode={mode}
              value={pendingDate}
              onChange={setPendingDate}
              theme={theme}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
};

export default DateTimeInput;
