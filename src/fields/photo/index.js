export default {
  icon: 'camera-outline',
  Input: () => null,
  formatValue: () => '',
};
