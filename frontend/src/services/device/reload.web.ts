import type { openBeforeReload as onPhone } from './reload';

const KEY = 'open-at';

/** Session storage lives as long as the tab, so a new tab counts as a launch and a reload does not. */
export const openBeforeReload: typeof onPhone = {
  read() {
    const openAt = sessionStorage.getItem(KEY);
    sessionStorage.removeItem(KEY);
    return openAt ? Number(openAt) : null;
  },
  track(lastOpenAt) {
    const save = () => sessionStorage.setItem(KEY, String(lastOpenAt() ?? ''));
    window.addEventListener('pagehide', save);
    return () => window.removeEventListener('pagehide', save);
  },
};

/** Reloads the page when another tab changes a stored value in a way that matters. */
export function reloadOnChange(key: string, matters: (stored: string | null) => boolean): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key && matters(event.newValue)) location.reload();
  });
}
