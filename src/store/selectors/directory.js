import { selectCachedItems } from '../cachesSlice';

/** The organisation's users, as `{ id, displayName, active }`. */
export const selectDirectory = state => selectCachedItems(state, 'directory');
