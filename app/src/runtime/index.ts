export { getReconnectInterval, refetchStaleLists } from './queryClient';
export { queryKeys } from './queryKeys';
export {
  RuntimeContext,
  createRuntime,
  useRuntime,
  useServices,
  type Runtime,
} from './runtime';
export { signIn, signOut } from './sessionLifecycle';
export { useRuntimeEvents } from './useRuntimeEvents';
