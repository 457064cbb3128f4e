export function HelpNowButton(_props: { regionCode?: string | null }): null {
  return null;
}
