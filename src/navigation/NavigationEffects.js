/** Mounted once the navigation container is ready, so its hooks can use `navigationRef`. */
export function NavigationEffects() {
  return null;
}
