export { savePhoto } from './photos';
export { claimKey, deleteMedia, requireOwnPhotos, requireRoom, thumbnailName } from './store';
