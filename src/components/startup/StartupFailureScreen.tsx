import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useAppDispatch } from '../../hooks/useStore';
import { openStoredSites, startApp } from '../../store/startup';
import type { StartupFailure } from '../../store/startupSlice';
import { LandscapeBadge } from '../art/LandscapeBadge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { StartupLayout } from './StartupLayout';

const FAILURE_TEXT: Record<StartupFailure, { title: string; message: string }> = {
  storage: {
    title: 'Couldn’t set up the campsites',
    message: 'Your phone may be out of space. Free some up, then try again. Nothing you saved was changed.',
  },
  damagedBundle: {
    title: 'Couldn’t read the campsite list',
    message:
      'The list that came with the app is damaged. Updating Pinyon replaces it and keeps your favorites.',
  },
  newerSchema: {
    title: 'Update Pinyon to continue',
    message:
      'Your favorites and notes were saved by a newer version. They are safe, and will open once you update.',
  },
};

interface StartupFailureScreenProps {
  failure: StartupFailure;
  hasPreviousSites: boolean;
}

export function StartupFailureScreen({ failure, hasPreviousSites }: StartupFailureScreenProps) {
  const dispatch = useAppDispatch();
  return (
    <StartupLayout>
      <EmptyState illustration={<LandscapeBadge landscape="desert" />} {...FAILURE_TEXT[failure]}>
        {failure !== 'newerSchema' && (
          <Button label="Retry" icon={RotateCw} onPress={() => dispatch(startApp())} />
        )}
        {hasPreviousSites && (
          <Button
            label="Use the sites I already have"
            variant="tonal"
            onPress={() => dispatch(openStoredSites())}
          />
        )}
      </EmptyState>
    </StartupLayout>
  );
}
