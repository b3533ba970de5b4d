/** When the app was last open before a reload of its page. On a phone every start is a launch. */
export const openBeforeReload = {
  read: (): number | null => null,
  track: (_lastOpenAt: () => number | null) => () => {},
};

export function reloadOnChange(_key: string, _matters: (stored: string | null) => boolean): void {}
