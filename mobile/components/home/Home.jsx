import { reloadAssessment, useReloadOnReturn } from '../../hooks/useFreshWorkspace';
import { useNextStep } from '../../hooks/useNextStep';
import { useOnline } from '../../hooks/useOnline';
import { useWorkspace, useWorkspaces } from '../../hooks/useWorkspace';
import AssistantButton from '../assistant/AssistantButton';
import { Hero, LastSynced, QueryView, Screen } from '../common';
import NextDeadline from '../deadlines/NextDeadline';
import Bell from '../notifications/Bell';
import UnsentNotice from '../photos/UnsentNotice';
import Advisories from './Advisories';
import Level from './Level';
import NextStepCard from './NextStepCard';

const Home = () => {
  const workspace = useWorkspace();
  const nextStep = useNextStep();
  const levels = useWorkspaces();
  useReloadOnReturn(reloadAssessment);

  // The level and the card load apart, and Home is only as fresh as the older of the two.
  const synced = {
    dataUpdatedAt: Math.min(levels.dataUpdatedAt, nextStep.dataUpdatedAt || Infinity),
    error: levels.error ?? nextStep.error,
  };
  const mayBeStale = !useOnline() || Boolean(synced.error);

  const hero = (
    <Hero
      form="sheet"
      alignStart
      title={workspace.name}
      right={
        <>
          <AssistantButton />
          <Bell />
        </>
      }
    >
      <Level workspace={workspace} />
    </Hero>
  );

  return (
    <Screen header={hero} scrollHeader onRefresh={reloadAssessment}>
      {mayBeStale && <LastSynced query={synced} />}
      <UnsentNotice />
      <QueryView query={nextStep} rows={2}>
        {(step) => (
          <>
            <NextStepCard step={step} />
            <Advisories advisories={step.advisories} />
            <NextDeadline />
          </>
        )}
      </QueryView>
      {!mayBeStale && <LastSynced query={synced} />}
    </Screen>
  );
};

export default Home;
