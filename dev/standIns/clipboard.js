export default {
  copyText: text => navigator.clipboard.writeText(text),
};
