/** Shows the translation of `messageKey`. `type` is 'success' or 'error'. */
export function showToast(store, { type, messageKey, params }) {
  store.setState({ toast: { type, messageKey, params } });
}
