export { useDownloaded, useSession, useSyncStatus } from '@/context/session';
export { useAction, useDeleteRecord } from './useAction';
export { useLeaveGuard } from './useLeaveGuard';
export { useLocalQuery, usePagedQuery, useRecord } from './useLocalQuery';
export { useNow } from './useNow';
export { useOnlineChange, useOnlineQuery, type ServerApi } from './useOnline';
export { useOnlineForm } from './useOnlineForm';
export { useRecordForm } from './useRecordForm';
export { useRecordHeader } from './useRecordHeader';
