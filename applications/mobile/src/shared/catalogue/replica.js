import { emptyCatalogue, STREAMS } from '@drug-directory/core/catalogue';
import { createReplica } from '@drug-directory/core/sync';
import { create } from 'zustand';
import { api } from '@shared/api';
import { deviceStore } from '@shared/storage';

export const useReplica = create(() => ({
  catalogue: emptyCatalogue,
  streams: {},
  progress: null,
  storeFailed: false,
  syncing: false,
  error: null,
}));

export const replica = createReplica({
  store: deviceStore,
  fetchPage: async (stream, since) => (await api.get(STREAMS[stream].path, { params: { since } })).data,
  onChange: useReplica.setState,
});
