import { useState } from 'react';

/** Returns `[size, handleLayout]`. `size` is null until the view has been laid out. */
const useLayoutSize = () => {
  const [size, setSize] = useState(null);

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  return [size, handleLayout];
};

export default useLayoutSize;
