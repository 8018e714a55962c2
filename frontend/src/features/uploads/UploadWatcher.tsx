export function UploadWatcher(): null {
  return null;
}
