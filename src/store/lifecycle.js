export async function startApp(store) {
  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.settings.language !== previousState.settings.language) {
      store.i18n.changeLanguage(state.settings.language);
    }
  });
  store.setState({ isLoaded: true });
  return unsubscribe;
}
