import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAskAgainInFull } from '../../hooks/useAskFromPlan';
import { useMayAsk } from '../../hooks/useRequests';
import { routeFor } from '../../utils/targets';
import { Button } from '../ui';
import AskNowButton from './AskNowButton';

const LinkButton = ({ href, ...props }) =>
  href && <Button onPress={() => router.push(href)} {...props} />;

const askForm = (componentId, skuId) => ({
  pathname: '/requests/new',
  params: { componentId, skuId },
});

const AskAgainButton = ({ asking, ...props }) => {
  const { t } = useTranslation('steps');
  const askAgain = useAskAgainInFull();
  return (
    <AskNowButton
      title={t('askAgain.action')}
      question={{
        title: t('askAgain.title'),
        message: t('askAgain.message', { supplier: asking.supplierName }),
      }}
      send={() => askAgain(asking)}
      {...props}
    />
  );
};

/** What can be done about the step's supplier, where its target does not lead there already. */
function supplierButton({ asking, targetType, skuId }, { mayAsk, t, props }) {
  if (asking?.stage === 'partlyAsked' && mayAsk)
    return <AskAgainButton asking={asking} {...props} />;
  if (!asking || targetType !== 'sku' || (asking.stage === 'ask' && !mayAsk)) return null;
  const href = asking.requestId
    ? routeFor({ targetType: 'request', targetId: asking.requestId })
    : askForm(asking.componentId, skuId);
  const stage = asking.stage === 'partlyAsked' ? 'waiting' : asking.stage;
  return <LinkButton href={href} title={t(`rules:component-gap.${stage}.action`)} {...props} />;
}

/** The step's button. For a part, that is the request form, unless the user may only look. */
const StepAction = ({ step, ...props }) => {
  const { t } = useTranslation('steps');
  const mayAsk = useMayAsk();
  const aboutPart = step.targetType === 'component';
  const leading = supplierButton(step, { mayAsk, t, props });
  return (
    <>
      {leading}
      <LinkButton
        href={aboutPart && mayAsk ? askForm(step.targetId, step.skuId) : routeFor(step)}
        title={aboutPart && !mayAsk ? t('seePart') : step.actionLabel}
        {...props}
        {...(leading && { variant: 'quiet', size: 'small' })}
      />
    </>
  );
};

export default StepAction;
