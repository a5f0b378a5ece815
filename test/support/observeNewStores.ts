import type { StoreApi } from 'zustand/vanilla';

/** Calls `onCreated` with each zustand store that is created until Jest restores its mocks. */
export function observeNewStores(onCreated: (store: StoreApi<unknown>) => void) {
  // A namespace import of this CommonJS module would be a copy, which a spy cannot change for others.
  const zustand = require('zustand/vanilla');
  const { createStore } = zustand;
  jest.spyOn(zustand, 'createStore').mockImplementation(createState => {
    const store = createStore(createState);
    onCreated(store);
    return store;
  });
}
