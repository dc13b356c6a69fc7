export { useAppNavigation, useParams } from './hooks';
export { openScreen } from './openScreen';
export { useHeader } from './useHeader';
