import { useId } from 'react';

import { SETTING_OPTIONS, type OptionSettingName, type PreviewSettings } from '../settings/previewSettings';
import { updateSettings, useSetting } from '../settings/settingsStore';

type PanelSettingName = Exclude<OptionSettingName, 'systemBars'>;

const OPTION_LABELS: Record<PreviewSettings[PanelSettingName], string> = {
  online: 'Online',
  offline: 'Offline',
  notAsked: 'Not asked',
  granted: 'Granted',
  approximate: 'Approximate',
  denied: 'Denied',
  noFix: 'No fix',
  ios: 'iOS',
  android: 'Android',
  installed: 'Installed',
  missing: 'Missing',
  normal: 'Normal',
  slow: 'Slow',
  empty: 'Empty',
  error: 'Error',
  live: 'Live provider',
  alerts: 'With alerts',
  stale: 'Stale reading',
  partial: 'Partly failing',
  few: 'Few photos',
  broken: 'Broken images',
  noKey: 'No API key',
  roadGap: 'Road ends short',
  busy: 'Server busy',
  malformed: 'Render error',
  crash: 'Render error',
  failing: 'Failing',
  100: '100%',
  200: '200%',
};

/** Shows two options as a segmented control, and more as a menu. */
export function OptionField({ name, label }: { name: PanelSettingName; label: string }) {
  const labelId = useId();
  const value = useSetting(name);
  const options = SETTING_OPTIONS[name];
  const selectOption = (option: string) => updateSettings({ [name]: option });

  return (
    <div className="field">
      <span id={labelId}>{label}</span>
      {options.length === 2 ? (
        <div className="segments" role="radiogroup" aria-labelledby={labelId}>
          {options.map((option) => (
            <label key={option}>
              <input
                type="radio"
                name={name}
                checked={option === value}
                onChange={() => selectOption(option)}
              />
              {OPTION_LABELS[option]}
            </label>
          ))}
        </div>
      ) : (
        <select aria-labelledby={labelId} value={value} onChange={({ target }) => selectOption(target.value)}>
          {options.map((option) => (
            <option key={option} value={option}>
              {OPTION_LABELS[option]}
            </option>
          ))}
        </select>
      )}
    </div>
  );
}
