import { may } from '@packaging-tracker/rules/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../hooks/useWorkspace';
import { routeFor } from '../../utils/targets';
import { Button } from '../ui';

/** The step's one button. For a part, that is the request form, unless the user may only look. */
const StepAction = ({ step, ...props }) => {
  const { t } = useTranslation('steps');
  const { role } = useWorkspace();
  const aboutPart = step.targetType === 'component';
  const asks = aboutPart && may(role, 'askSupplier');
  const href = asks
    ? { pathname: '/requests/new', params: { componentId: step.targetId, skuId: step.skuId } }
    : routeFor(step);
  if (!href) return null;

  const title = aboutPart && !asks ? t('seePart') : step.actionLabel;
  return <Button title={title} onPress={() => router.push(href)} {...props} />;
};

export default StepAction;
