import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { parseHexColor } from '../../../domain/branding';

const useLastValidColor = text => {
  const color = parseHexColor(text);
  const [lastValidColor, setLastValidColor] = useState(color);

  if (color && color !== lastValidColor) {
    setLastValidColor(color);
  }
  return color ?? lastValidColor;
};

/** The form's values as a brand. A colour keeps its last valid value while its code is typed. */
const useDraftBrand = () => {
  const draft = useWatch();
  const primaryColor = useLastValidColor(draft.primaryColor);
  const secondaryColor = useLastValidColor(draft.secondaryColor);

  return { ...draft, primaryColor, secondaryColor };
};

export default useDraftBrand;
