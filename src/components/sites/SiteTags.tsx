import { ACCESS_LABELS, LAND_TYPE_LABELS } from '../../domain/labels';
import type { AccessMode, LandType } from '../../domain/site';
import { Tag } from '../common/Tag';

export function LandTag({ landType }: { landType: LandType }) {
  return <Tag label={LAND_TYPE_LABELS[landType]} tone={landType} />;
}

/** Warns when an ordinary car may not reach the site. A drive-in site has no tag. */
export function AccessTag({ accessMode }: { accessMode: AccessMode | null }) {
  if (accessMode === 'drive') return null;
  if (accessMode === null) return <Tag label="Access not reported" tone="muted" />;
  return <Tag label={ACCESS_LABELS[accessMode]} tone="warning" />;
}
