export function WatchSync(): null {
  return null;
}
