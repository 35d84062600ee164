const parameters = new URLSearchParams(location.search);
const screenName = parameters.get('screen');

/** Query parameters of the preview's address. */
export const options = {
  apiUrl: parameters.get('apiUrl') ?? `http://127.0.0.1:${import.meta.env.API_PORT}`,
  /** `screen`, with the JSON in `params`, opens that screen above the tabs. */
  initialNavigationState: screenName
    ? {
        routes: [
          ...(screenName === 'Tabs' ? [] : [{ name: 'Tabs' }]),
          { name: screenName, params: JSON.parse(parameters.get('params') ?? '{}') },
        ],
      }
    : undefined,
};

/** Returns the `fontScale` parameter, which can change while the app runs, as on a phone. */
export function getFontScale(): number {
  return Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
}
