import { useTranslation } from 'react-i18next';

import { reloadAssessment, useReloadOnReturn } from '../../hooks/useFreshWorkspace';
import { useNextStep } from '../../hooks/useNextStep';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Hero, LastSynced, QueryView, Screen } from '../common';
import NextDeadline from '../deadlines/NextDeadline';
import Bell from '../notifications/Bell';
import Advisories from './Advisories';
import Level from './Level';
import NextStepCard from './NextStepCard';

const Home = () => {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const nextStep = useNextStep();
  useReloadOnReturn(reloadAssessment);

  const hero = (
    <Hero form="sheet" alignStart title={workspace.name} subtitle={t('appName')} right={<Bell />}>
      <Level workspace={workspace} />
    </Hero>
  );

  return (
    <Screen header={hero} scrollHeader onRefresh={reloadAssessment}>
      <LastSynced query={nextStep} />
      <QueryView query={nextStep} rows={2}>
        {(step) => (
          <>
            <NextStepCard step={step} />
            <Advisories advisories={step.advisories} />
          </>
        )}
      </QueryView>
      <NextDeadline />
    </Screen>
  );
};

export default Home;
