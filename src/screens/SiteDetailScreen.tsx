import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AboutSection } from '../components/detail/AboutSection';
import { AmenitiesSection } from '../components/detail/AmenitiesSection';
import { ClimateSection } from '../components/detail/ClimateSection';
import { DetailLayout, type DetailLayoutHandle } from '../components/detail/DetailLayout';
import { NearestSitesSection } from '../components/detail/NearestSitesSection';
import { SavedPlaceHeading } from '../components/detail/SavedPlaceHeading';
import { SiteHeading } from '../components/detail/SiteHeading';
import { SourcesSection } from '../components/detail/SourcesSection';
import { SuppliesSection } from '../components/detail/SuppliesSection';
import { NoteSection } from '../components/favorites/NoteSection';
import { DriveSection } from '../components/online/DriveSection';
import { PhotosSection } from '../components/online/PhotosSection';
import { TrailsSection } from '../components/online/TrailsSection';
import { WeatherSection } from '../components/online/WeatherSection';
import { findNearestSites } from '../domain/nearestSites';
import { useSiteRecord } from '../hooks/useSiteRecord';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectSitesById } from '../store/browseSelectors';
import { pinSelected } from '../store/browseSlice';
import { selectSavedPlace } from '../store/favoriteSelectors';
import type { RootState } from '../store/store';
import type { StackScreenProps } from './routes';

const NEAREST_SITE_COUNT = 3;

/** A saved place stays readable after it is un-starred, so the open screen keeps its content. */
function selectPlace(state: RootState, id: string) {
  const place =
    selectSitesById(state).get(id) ?? selectSavedPlace(state, id) ?? state.favorites.removedPlacesById[id];
  if (place === undefined) throw new Error(`SiteDetail id "${id}" names no site, favorite or waypoint.`);
  return place;
}

/** Stops a keystroke in a saved place's note from rendering the whole screen. */
function isEqualIgnoringNote(first: object, second: object): boolean {
  return shallowEqual({ ...first, note: null }, { ...second, note: null });
}

export function SiteDetailScreen({ navigation, route }: StackScreenProps<'SiteDetail'>) {
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const place = useAppSelector((state) => selectPlace(state, id), isEqualIgnoringNote);
  const sites = useAppSelector((state) => state.catalog.sites);
  const { site, status, retryRead } = useSiteRecord(id);
  const layoutRef = useRef<DetailLayoutHandle>(null);
  const noteRef = useRef<View>(null);

  const { lat, lon } = place;
  const isSite = 'landType' in place;
  const onlineSite = site ?? { id, lat, lon, elevationFt: null, timeZone: null };
  const nearestSites = useMemo(
    () => findNearestSites(sites, { lat, lon }, NEAREST_SITE_COUNT, id).map((nearest) => nearest.site),
    [id, lat, lon, sites],
  );

  function showOnMap() {
    dispatch(pinSelected(id));
    navigation.popTo('Tabs', { screen: 'Map', params: { focus: { lat, lon } } });
  }

  function scrollToNote() {
    if (noteRef.current) layoutRef.current?.scrollToView(noteRef.current);
  }

  return (
    <DetailLayout
      ref={layoutRef}
      id={id}
      place={place}
      landscape={(isSite ? place : nearestSites[0])?.landscape ?? 'forest'}
      onBack={navigation.goBack}
    >
      {isSite ? (
        <>
          <SiteHeading summary={place} site={site} onShowOnMap={showOnMap} />
          <AmenitiesSection flags={place} lteCarriers={site?.lteCarriers ?? null} />
        </>
      ) : (
        <SavedPlaceHeading place={place} onShowOnMap={showOnMap} />
      )}
      {/* These follow the record's text, so drawing them before it arrives would make them jump. */}
      {(!isSite || status !== 'loading') && (
        <>
          {isSite && <AboutSection site={site} onRetry={retryRead} />}
          <View ref={noteRef} collapsable={false}>
            <NoteSection id={id} onFocus={scrollToNote} />
          </View>
          <WeatherSection site={onlineSite} />
          <PhotosSection
            site={onlineSite}
            onOpenPhoto={(photos, initialIndex) =>
              navigation.navigate('PhotoViewer', { photos, initialIndex })
            }
          />
          {site && <ClimateSection site={site} />}
          <DriveSection site={onlineSite} />
          <TrailsSection site={onlineSite} />
          {site && <SuppliesSection site={site} />}
          <NearestSitesSection
            origin={place}
            sites={nearestSites}
            onOpenSite={(siteId) => navigation.push('SiteDetail', { id: siteId })}
          />
          <SourcesSection place={place} sources={site?.sources ?? []} />
        </>
      )}
    </DetailLayout>
  );
}
