import { onlineManager } from '@tanstack/react-query';
import MockAdapter from 'axios-mock-adapter';
import { api } from '../fetch/client';
import { queryClient } from '../fetch/query-client';
import { useConnectionStore } from '../stores/connection';

/** Answers the app's requests: `http.onGet('profile').reply(200, …)`. Anything else is a 404. */
export const http = new MockAdapter(api);

export function setOffline(isOffline: boolean): void {
  useConnectionStore.setState({ isOffline });
  onlineManager.setOnline(!isOffline);
}

// Without this, the cache's five-minute timers keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  http.reset();
  queryClient.clear();
  setOffline(false);
});
