export function CacheCleanup(): null {
  return null;
}
