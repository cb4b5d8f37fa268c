import { Keyboard } from 'react-native';

import type { ChosenArea } from '../../domain/position';
import { useNoMatchAdvice } from '../../hooks/useNoMatchAdvice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSuggestions } from '../../store/browseSelectors';
import { areaChosen } from '../../store/browseSlice';
import { LandscapeBadge } from '../art/LandscapeBadge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { getSuggestedAreas } from './getSuggestedAreas';

/** When the search text names a town, the main action keeps the filters and looks around that town. */
export function EmptySiteList() {
  const dispatch = useAppDispatch();
  const { title, message, button } = useNoMatchAdvice();
  const [suggestedArea] = getSuggestedAreas(
    useAppSelector((state) => selectSuggestions(state, state.browse.searchText)),
  );

  function chooseArea(area: ChosenArea) {
    Keyboard.dismiss();
    dispatch(areaChosen(area));
  }

  return (
    <EmptyState illustration={<LandscapeBadge landscape="prairie" />} title={title} message={message}>
      {suggestedArea && (
        <Button label={`Search near ${suggestedArea.label}`} onPress={() => chooseArea(suggestedArea)} />
      )}
      <Button {...button} variant={suggestedArea ? 'tonal' : 'primary'} />
    </EmptyState>
  );
}
