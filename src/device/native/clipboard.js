import Clipboard from '@react-native-clipboard/clipboard';

export default {
  copyText: async text => Clipboard.setString(text),
};
