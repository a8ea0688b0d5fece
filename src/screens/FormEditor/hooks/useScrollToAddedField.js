import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Returns the list's ref. A field that was added at the end is scrolled into view after its editor closes. */
const useScrollToAddedField = fields => {
  const isFocused = useIsFocused();
  const listRef = useRef(null);
  const previousFields = useRef(fields);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const lastId = fields.at(-1)?.id;
    if (!previousFields.current.some(field => field.id === lastId)) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    previousFields.current = fields;
  }, [fields, isFocused]);

  return listRef;
};

export default useScrollToAddedField;
