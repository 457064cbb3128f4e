import type { IconName } from '../../components/Icon';

interface HelpCategory {
  id: string;
  title: string;
  icon: IconName;
}

export const HELP_CATEGORIES: HelpCategory[] = [
  { id: 'domesticAbuse', title: 'Abuse at home', icon: 'shield-outline' },
  { id: 'substanceUse', title: 'Alcohol and drugs', icon: 'medkit-outline' },
  { id: 'lgbtq', title: 'LGBTQ+ support', icon: 'people-outline' },
  { id: 'youth', title: 'Children and young people', icon: 'school-outline' },
  { id: 'eatingDisorders', title: 'Eating disorders', icon: 'heart-outline' },
  { id: 'veterans', title: 'Veterans', icon: 'ribbon-outline' },
  { id: 'indigenous', title: 'Indigenous support', icon: 'earth-outline' },
  { id: 'findTherapist', title: 'Find treatment', icon: 'search-outline' },
];

export function getHelpCategory(id: string): HelpCategory {
  const category = HELP_CATEGORIES.find((candidate) => candidate.id === id);
  if (!category) throw new Error(`No help category has the id "${id}"`);
  return category;
}
