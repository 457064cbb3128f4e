import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { PageTitle } from '../../components/Headers';
import { EnergyField } from './EnergyField';
import { LocationField } from './LocationField';
import { NoteField } from './NoteField';
import { SleepField } from './SleepField';
import { StepScreen } from './StepScreen';
import { StepsField } from './StepsField';

export function DetailsStep(): ReactNode {
  return (
    <StepScreen>
      <PageTitle title="Anything else?" />
      <NoteField />
      <EnergyField />
      <ListCard>
        <SleepField />
        <LocationField />
        <StepsField />
      </ListCard>
    </StepScreen>
  );
}
