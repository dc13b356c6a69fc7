export { useAppNavigation, useParams } from './hooks';
export { openScreen } from './openScreen';
export type { StackParams } from './routes';
export { useHeader } from './useHeader';
