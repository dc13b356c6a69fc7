// Replaces native modules, and nothing of the app's own.
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 15_000 });

// The real engine updates screens in its own time, which no act() can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('expo-sqlite', () => require('./phone').sqlite);
jest.mock('expo-notifications', () => require('./system').notifications);
jest.mock('expo-task-manager', () => require('./system').taskManager);
jest.mock('expo-background-task', () => require('./system').backgroundTask);
jest.mock('expo-location', () => require('./phone').location);
jest.mock('react-native-keychain', () => require('./phone').keychain);
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => {
  const { randomUUID, randomBytes } = require('node:crypto');
  return { randomUUID, getRandomBytes: randomBytes };
});
jest.mock('react-native-safe-area-context', () => {
  return require('react-native-safe-area-context/jest/mock').default;
});
jest.mock('react-native-pager-view', () => {
  return class PagerView extends require('react').Component {
    setPage = (position) => this.props.onPageSelected({ nativeEvent: { position } });
    setPageWithoutAnimation = this.setPage;
    render() {
      return this.props.children;
    }
  };
});
// There is no layout engine here, so a list is told that it is tall enough for twenty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(2000),
    measureFirstChildLayout: size(2000),
    measureItemLayout: size(100),
  };
});
