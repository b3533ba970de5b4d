/** A closed page does no work. The next best is that the browser does not clear what is waiting. */
export function defineBackgroundWork(): () => void {
  return () => void navigator.storage?.persist();
}
