// What an entry point needs to build the services and render the app.
export { App } from './App';
export { Button, Sheet } from './components/ui';
export type * from './services/Api';
export { ApiError } from './services/ApiError';
export type * from './services/DraftFiles';
export { createHttpApi } from './services/http/createHttpApi';
export type * from './services/Notifications';
export type * from './services/Photos';
export type * from './services/Services';
export type * from './services/Wallet';
export { colors, radii, spacing } from './theme';
