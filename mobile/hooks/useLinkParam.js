import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

/**
 * Acts on a link's parameter and uses it up, so that following the same link again acts again.
 * `act` must keep its identity between renders.
 */
export function useLinkParam(name, act) {
  const navigation = useNavigation();
  const value = useLocalSearchParams()[name];
  useEffect(() => {
    if (!value) return;
    act(value);
    navigation.setParams({ [name]: undefined });
  }, [name, value, act, navigation]);
}
