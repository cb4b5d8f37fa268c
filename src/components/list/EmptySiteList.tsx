import { useNoMatchAdvice } from '../../hooks/useNoMatchAdvice';
import { LandscapeBadge } from '../art/LandscapeBadge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function EmptySiteList() {
  const { title, message, button } = useNoMatchAdvice();
  return (
    <EmptyState illustration={<LandscapeBadge landscape="prairie" />} title={title} message={message}>
      <Button {...button} />
    </EmptyState>
  );
}
