export default { icon: 'draw', Input: () => null, formatValue: () => '' };
