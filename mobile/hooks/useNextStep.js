import { addDays, brusselsDate, daysBetween } from '@packaging-tracker/rules/calendar';

import { steps } from '../services/api/steps';
import { keys } from '../services/keys';
import { useNow } from './useNow';
import { useWorkspacePages, useWorkspaceQuery } from './useServerData';

export const useNextStep = (options) => useWorkspaceQuery(keys.nextStep, steps.next, options);

export const useActionPlan = (ruleId) =>
  useWorkspacePages(keys.actionPlan('items', ruleId), (cursor) => steps.plan(ruleId, cursor));

export const useItemSteps = (itemId) =>
  useWorkspacePages(keys.actionPlan('steps', itemId), (cursor) => steps.ofItem(itemId, cursor));

export const useLevelHistory = () => useWorkspaceQuery(keys.levelHistory, steps.levelHistory);

export const useStepSkus = (stepId) =>
  useWorkspacePages(keys.stepSkus(stepId), (cursor) => steps.skus(stepId, cursor));

/**
 * Today in Brussels, as the server would say it: its last date plus the midnights since. A phone
 * whose own date is wrong therefore still agrees with it about what has lapsed.
 */
export function useToday() {
  const { data, dataUpdatedAt } = useNextStep({ refetchOnMount: false, retryOnMount: false });
  const deviceDate = brusselsDate(useNow());
  if (!data) return deviceDate;
  const midnights = daysBetween(brusselsDate(dataUpdatedAt), deviceDate);
  return addDays(data.assessedOn, Math.max(midnights, 0));
}
