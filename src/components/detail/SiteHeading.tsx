import { formatSiteLocation } from '../../domain/labels';
import type { Site, SiteSummary } from '../../domain/site';
import { formatTownBearing } from '../../domain/siteFacts';
import { formatCount, formatFeet } from '../../domain/units';
import { useUnits } from '../../hooks/useUnits';
import { Tag } from '../common/Tag';
import { AccessTag, LandTag } from '../sites/SiteTags';
import { DetailHeading } from './DetailHeading';
import { FactTiles } from './FactTiles';

function formatStayLimit({ stayLimitDays }: Site): string | null {
  return stayLimitDays === null ? null : formatCount(stayLimitDays, 'day');
}

interface SiteHeadingProps {
  summary: SiteSummary;
  site: Site | null;
  onShowOnMap(): void;
}

/** Draws from `summary` at once; `site` fills in the bearing and the stay limit when it has loaded. */
export function SiteHeading({ summary, site, onShowOnMap }: SiteHeadingProps) {
  const units = useUnits();
  return (
    <>
      <DetailHeading
        name={summary.name}
        subtitle={site ? formatTownBearing(site, units) : formatSiteLocation(summary)}
        onShowOnMap={onShowOnMap}
        tags={
          <>
            <LandTag landType={summary.landType} />
            <Tag label="Free" tone="primary" />
            <AccessTag accessMode={summary.accessMode} />
          </>
        }
      />
      <FactTiles
        destination={summary}
        facts={[
          {
            label: 'Elevation',
            value: summary.elevationFt === null ? null : formatFeet(summary.elevationFt, units),
          },
          { label: 'Stay limit', value: site ? formatStayLimit(site) : undefined },
        ]}
      />
    </>
  );
}
