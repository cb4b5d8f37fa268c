import { useId, useState } from 'react';

import { parseCoordinates } from '../../src/domain/coordinates';
import { POSITION_PRESETS } from '../settings/previewSettings';
import { updateSettings, useSetting } from '../settings/settingsStore';

export function PositionFields() {
  const position = useSetting('position');
  const presetId = useId();
  /** The text being typed; `null` shows the stored position. */
  const [draft, setDraft] = useState<string | null>(null);
  const isInvalid = draft !== null && !parseCoordinates(draft);

  function changeDraft(text: string) {
    setDraft(text);
    const coordinate = parseCoordinates(text);
    if (coordinate) updateSettings({ position: `${coordinate.lat},${coordinate.lon}` });
  }

  return (
    <>
      <div className="field">
        <label htmlFor={presetId}>Position</label>
        <select
          id={presetId}
          value={position}
          onChange={({ target }) => updateSettings({ position: target.value })}
        >
          {!Object.values(POSITION_PRESETS).includes(position) && <option value={position}>Custom</option>}
          {Object.entries(POSITION_PRESETS).map(([town, preset]) => (
            <option key={town} value={preset}>
              {town}
            </option>
          ))}
        </select>
      </div>
      <label className="field">
        Coordinates
        <input
          type="text"
          value={draft ?? position}
          aria-invalid={isInvalid}
          onChange={({ target }) => changeDraft(target.value)}
          onBlur={() => setDraft(null)}
        />
      </label>
      {isInvalid && <p role="alert">Enter a latitude and longitude, such as 38.57, -109.55.</p>}
    </>
  );
}
