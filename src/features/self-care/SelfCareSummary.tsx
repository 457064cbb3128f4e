export function SelfCareSummary(): null {
  return null;
}
