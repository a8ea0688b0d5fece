export default {
  icon: 'map-marker-outline',
  Input: () => null,
  formatValue: () => '',
};
