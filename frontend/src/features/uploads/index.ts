export { uploadsScreens } from './screens';
export { UploadWatcher } from './UploadWatcher';
