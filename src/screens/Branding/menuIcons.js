import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { normalizeForSearch } from '../../domain/text';

export const SUGGESTED_ICONS = [
  'clipboard-text-outline',
  'clipboard-check-outline',
  'file-document-edit-outline',
  'format-list-checks',
  'checkbox-marked-circle-outline',
  'calendar-month-outline',
  'calendar-clock-outline',
  'clock-outline',
  'magnify',
  'text-box-search-outline',
  'chart-box-outline',
  'chart-line',
  'chart-donut',
  'gauge',
  'file-chart-outline',
  'store-outline',
  'cart-outline',
  'tag-outline',
  'barcode-scan',
  'package-variant-closed',
  'wrench-outline',
  'toolbox-outline',
  'hard-hat',
  'hammer-wrench',
  'ruler-square',
  'truck-outline',
  'forklift',
  'map-marker-path',
  'office-building-outline',
  'factory',
  'shield-check-outline',
  'alert-outline',
  'fire-extinguisher',
  'medical-bag',
  'leaf',
  'lightning-bolt-outline',
  'account-group-outline',
  'handshake-outline',
  'briefcase-outline',
  'cog-outline',
];

export const getIconLabel = name => name.replace(/-/g, ' ');

/** The icons whose name has every word of `query`, shortest first. An empty query gives the suggestions. */
export const searchIcons = query => {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return SUGGESTED_ICONS;
  }
  return Object.keys(glyphMap)
    .filter(name => words.every(word => `-${name}`.includes(`-${word}`)))
    .sort((first, second) => first.length - second.length);
};
