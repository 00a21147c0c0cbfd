export function DownloadTile() {
  return null;
}

export function DownloadStatus() {
  return null;
}
