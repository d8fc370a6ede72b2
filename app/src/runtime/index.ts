export { getReconnectInterval } from './queryClient';
export { queryKeys } from './queryKeys';
export {
  RuntimeContext,
  createRuntime,
  useRuntime,
  useServices,
} from './runtime';
export { signIn, signOut } from './sessionLifecycle';
export { useRuntimeEvents } from './useRuntimeEvents';
