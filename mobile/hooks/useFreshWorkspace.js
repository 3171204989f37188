import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { FOLLOWS_PORTFOLIO, keys } from '../services/keys';
import { isOnline } from '../stores/connection';
import { useActionPlan, useNextStep, useToday } from './useNextStep';
import { usePortfolio } from './usePortfolio';
import { reload } from './useServerData';
import { useSuppliers } from './useSuppliers';

const POLL_MS = 60_000;

/** The level, the card and the list are reloaded together, so that they can't disagree. */
export const reloadAssessment = () => reload(keys.workspaces, keys.nextStep, keys.portfolio);

/** Tabs stay mounted, so coming back to one would not otherwise load anything. */
export function useReloadOnReturn(load) {
  const visited = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (visited.current) load();
      visited.current = true;
    }, [load]),
  );
}

function useOnChange(value, effect) {
  const previous = useRef(value);
  useEffect(() => {
    if (previous.current !== undefined && previous.current !== value) effect();
    previous.current = value;
  }, [value, effect]);
}

/** Keeps the portfolio on the device, and what is on screen in step with the server. */
export function useFreshWorkspace() {
  // So that Home shows sooner, the portfolio is read only once the next step has loaded or failed.
  const { isFetched } = useNextStep();
  const portfolio = usePortfolio({ enabled: isFetched });
  useSuppliers({ enabled: portfolio.isFetched });
  // Each change drops the stored plan. Watching it fetches the new one, for use offline.
  useActionPlan();

  useOnChange(useToday(), reloadAssessment);
  useOnChange(portfolio.data?.syncToken, () => reload(...FOLLOWS_PORTFOLIO));

  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState === 'active' && isOnline()) reloadAssessment();
    }, POLL_MS);
    return () => clearInterval(timer);
  }, []);
}
