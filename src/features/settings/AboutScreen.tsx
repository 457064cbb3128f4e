import type { ReactNode } from 'react';

import { AppIcon } from '../../components/artwork/AppIcon';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { HelpNowButton } from '../resources/HelpNowButton';

const PRIVACY_POLICY = [
  {
    icon: 'phone-portrait-outline',
    title: 'Your journal stays here',
    subtitle:
      'It is encrypted on this phone and left out of iCloud and Android backups. There is no account, and we can’t read it.',
  },
  {
    icon: 'share-outline',
    title: 'You choose what to share',
    subtitle:
      'Exports and backup files go only where you send them. A paired Apple Watch gets your trigger names.',
  },
  {
    icon: 'footsteps-outline',
    title: 'Steps',
    subtitle: 'If you allow it, today’s count is saved with a check-in. Nothing else is read.',
  },
  {
    icon: 'location-outline',
    title: 'Places',
    subtitle:
      'If you allow it, your location is rounded to about a kilometer. Your phone asks Apple or Google for its name.',
  },
  {
    icon: 'pulse-outline',
    title: 'Anonymous usage counts',
    subtitle:
      'We receive the name of an event, such as “app opened”, the app’s version, iOS or Android, and a random ID. Never what you enter, or that you looked for help. You can turn this off in Settings.',
  },
  {
    icon: 'trash-outline',
    title: 'Yours to delete',
    subtitle: '“Delete all data” erases your journal from this phone and replaces the random ID.',
  },
] as const;

export function AboutScreen(): ReactNode {
  const { appInfo } = useServices();
  const { regionCode } = useSettings();
  return (
    <IllustratedScreen
      title="About"
      skyColor="moodTint3"
      artwork={<AppIcon size={72} />}
      headline="Clearing"
      message={`Version ${appInfo.version}`}
    >
      <Banner
        icon="heart-outline"
        text="Clearing is a journal, not medical care. It can’t diagnose or treat anything, and nobody reads what you write."
      />
      <SectionHeader title="Privacy policy" />
      <ListCard>
        {PRIVACY_POLICY.map((point) => (
          <ListRow key={point.title} {...point} isTitleStrong />
        ))}
      </ListCard>
      <HelpNowButton regionCode={regionCode} />
    </IllustratedScreen>
  );
}
