import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

// Route params must be serializable, so a picker route receives only the id of its resolver.
const resolvers = new Map();
let lastRequestId = 0;

function settleRequest(requestId, value) {
  resolvers.get(requestId)?.(value);
  resolvers.delete(requestId);
}

/** Returns `openScreen(routeName, params)`, which resolves to the response, or undefined on back. */
export function useScreenRequest() {
  const navigation = useNavigation();
  return useCallback(
    (routeName, params) =>
      new Promise((resolve) => {
        lastRequestId += 1;
        resolvers.set(lastRequestId, resolve);
        navigation.navigate(routeName, { ...params, requestId: lastRequestId });
      }),
    [navigation],
  );
}

/** Returns `respond(value)`, which resolves the request that opened this screen and goes back. */
export function useScreenResponse() {
  const navigation = useNavigation();
  const requestId = useRoute().params?.requestId;

  useEffect(() => () => settleRequest(requestId, undefined), [requestId]);

  return (value) => {
    settleRequest(requestId, value);
    navigation.goBack();
  };
}
