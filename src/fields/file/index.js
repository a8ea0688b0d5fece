export default { icon: 'paperclip', Input: () => null, formatValue: () => '' };
