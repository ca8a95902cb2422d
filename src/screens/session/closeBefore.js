/** Returns a press handler that closes a sheet with `onClose` and then runs `action`. */
export function closeBefore(onClose, action) {
  return () => {
    onClose();
    action();
  };
}
