export default {
  icon: 'video-outline',
  Input: () => null,
  formatValue: () => '',
};
