export { buildServer as setup } from '@lunas/dev/backend';
