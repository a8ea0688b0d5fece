import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ColorPicker from '../../../components/inputs/ColorPicker';
import Sheet from '../../../components/sheets/Sheet';

/** Mount it while `sheet` is open, so that each opening starts from `initialColor`. */
const ColorPickerSheet = ({ sheet, title, initialColor, onSelect }) => {
  const { t } = useTranslation();
  const [color, setColor] = useState(initialColor);

  const confirmColor = () => {
    onSelect(color);
    sheet.close();
  };

  return (
    <Sheet
      sheet={sheet}
      title={title}
      isScrollable={false}
      isDraggable={false}
      footer={<Button label={t('branding.color.use')} onPress={confirmColor} />}
    >
      <ColorPicker initialColor={initialColor} onChange={setColor} />
    </Sheet>
  );
};

export default ColorPickerSheet;
