export function RestDock() {
  return null;
}
