import { Fragment } from 'react';
import { ScrollView } from 'react-native';

export default { Provider: Fragment, AwareScrollView: ScrollView };
