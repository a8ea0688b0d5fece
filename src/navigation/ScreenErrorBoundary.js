import { useNavigation } from '@react-navigation/native';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Screen from '../components/screen/Screen';
import EmptyState from '../components/states/EmptyState';

const RenderErrorScreen = ({ onRetry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const content = (
    <ScrollView>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailed')}
        message={t('errors.unknown')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
  return navigation.canGoBack() ? <Screen>{content}</Screen> : content;
};

/** Confines a render error to its screen, so that navigation and sync keep running. */
export default class ScreenErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
