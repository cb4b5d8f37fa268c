import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { FallbackProps } from 'react-error-boundary';

import { LandscapeBadge } from '../art/LandscapeBadge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { StartupLayout } from './StartupLayout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <StartupLayout>
      <EmptyState
        illustration={<LandscapeBadge landscape="alpine" />}
        title="Something went wrong"
        message="Your favorites and notes are safe on this phone."
      >
        <Button label="Back to the map" icon={RotateCw} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </StartupLayout>
  );
}
