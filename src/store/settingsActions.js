export function updateSettings(store, changes) {
  store.setState((state) => ({ settings: { ...state.settings, ...changes } }));
}
