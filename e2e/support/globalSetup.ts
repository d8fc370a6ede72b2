export { buildPreview as default } from '@lunas/dev/preview';
