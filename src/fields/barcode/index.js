export default {
  icon: 'barcode-scan',
  Input: () => null,
  formatValue: () => '',
};
