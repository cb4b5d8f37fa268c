import {
  buildDirectionsUrl,
  buildPinUrl,
  buildTripPlannerUrl,
  formatPlace,
  formatShareMessage,
  type Place,
} from '../domain/placeLinks';
import type { AppDependencies } from './dependencies';
import type { AppThunk } from './store';
import { toastShown } from './toastSlice';

const MAPS_FAILURE_MESSAGE = 'Couldn’t open a maps app. Check that one is installed.';
const SHARE_FAILURE_MESSAGE = 'Couldn’t open the share sheet. Try again.';

/** Returns a thunk that runs `handOff` and shows `failureMessage` in a toast if it rejects. */
function createHandOff(
  failureMessage: string,
  handOff: (dependencies: AppDependencies) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, dependencies) => {
    try {
      await handOff(dependencies);
    } catch {
      dispatch(toastShown({ message: failureMessage }));
    }
  };
}

export function openDirections(place: Place) {
  return createHandOff(MAPS_FAILURE_MESSAGE, ({ links, operatingSystem }) =>
    links.openUrl(buildDirectionsUrl(place, operatingSystem)),
  );
}

export function openInMaps(place: Place) {
  return createHandOff(MAPS_FAILURE_MESSAGE, ({ links, operatingSystem }) =>
    links.openUrl(buildPinUrl(place, operatingSystem)),
  );
}

/** Falls back to the share sheet when the planner is not installed. */
export function sendToTripPlanner(place: Place) {
  return createHandOff(SHARE_FAILURE_MESSAGE, ({ links, sharing, operatingSystem }) =>
    links
      .openUrl(buildTripPlannerUrl(place, operatingSystem))
      .catch(() => sharing.shareText(formatPlace(place))),
  );
}

export function sharePlace(place: Place) {
  return createHandOff(SHARE_FAILURE_MESSAGE, ({ sharing }) => sharing.shareText(formatShareMessage(place)));
}

export function openWebLink(url: string) {
  return createHandOff('Couldn’t open the link. Check that a browser is installed.', ({ links }) =>
    links.openUrl(url),
  );
}

export function openSystemSettings() {
  return createHandOff('Couldn’t open your phone’s settings. Open them from the home screen.', ({ links }) =>
    links.openSystemSettings(),
  );
}
