import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';

import { isApproximate } from '../../domain/position';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { openSystemSettings } from '../../store/handOffs';
import { requestLocation } from '../../store/locationSlice';
import { Notice, type NoticeProps } from '../common/Notice';

/** Explains why the position is missing or imprecise. It renders nothing while there is a precise one. */
export function LocationNotice(props: Pick<NoticeProps, 'onDismiss' | 'isFloating'>) {
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.location.permission);
  const status = useAppSelector((state) => state.location.status);
  const hasApproximatePosition = useAppSelector(
    ({ location }) => location.position !== null && isApproximate(location.position),
  );
  const settingsButton = { label: 'Settings', onPress: () => dispatch(openSystemSettings()) };

  if (permission === 'denied') {
    return (
      <Notice
        {...props}
        icon={LocateOff}
        message="Location is off. Turn it on, or search for a town."
        button={settingsButton}
      />
    );
  }
  if (status === 'locating') return <Notice {...props} icon={Locate} message="Finding your location…" />;
  if (status === 'unavailable') {
    return (
      <Notice
        {...props}
        icon={Satellite}
        message="Couldn’t find your location. Try under open sky."
        button={{ label: 'Retry', onPress: () => dispatch(requestLocation()) }}
      />
    );
  }
  if (hasApproximatePosition) {
    return (
      <Notice
        {...props}
        icon={Locate}
        message="Location is approximate. Distances may be off."
        button={settingsButton}
      />
    );
  }
  return null;
}
