import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { searchIcons, SUGGESTED_ICONS } from './menuIcons';

test('suggests only icons that the font has', () => {
  expect(SUGGESTED_ICONS.filter(name => !(name in glyphMap))).toEqual([]);
});

test('lists the exact match first', () => {
  expect(searchIcons(' Truck ')[0]).toBe('truck');
});

test('matches the words of a query in any order', () => {
  expect(searchIcons('deliv truck')).toContain('truck-delivery');
});

test('does not match inside a word', () => {
  expect(searchIcons('van')).not.toContain('caravan');
});
