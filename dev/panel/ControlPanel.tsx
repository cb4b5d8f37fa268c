import { clearStorage } from '../standIns/storage';
import { OptionField } from './OptionField';
import { PositionFields } from './PositionFields';

async function resetStorage(): Promise<void> {
  await clearStorage();
  window.location.reload();
}

export function ControlPanel() {
  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <h1>Pinyon</h1>
        <p>The real app and site data, on a simulated phone.</p>
      </header>
      <section>
        <h2 className="eyebrow">Phone</h2>
        <OptionField name="connectivity" label="Connection" />
        <OptionField name="os" label="Platform" />
        <OptionField name="textSize" label="Text size" />
        <OptionField name="planner" label="Trip planner" />
      </section>
      <section>
        <h2 className="eyebrow">Location</h2>
        <OptionField name="location" label="Permission" />
        <PositionFields />
      </section>
      <section>
        <h2 className="eyebrow">Online services</h2>
        <OptionField name="weather" label="Weather" />
        <OptionField name="photos" label="Photos" />
        <OptionField name="routes" label="Drive time" />
        <OptionField name="trails" label="Trails" />
        <p>Samples, unless live. A cached result shows first.</p>
      </section>
      <section>
        <h2 className="eyebrow">Start-up</h2>
        <OptionField name="launch" label="Launch" />
        <OptionField name="siteImport" label="Site import" />
        <p>Both apply after a reset.</p>
        <button onClick={resetStorage}>Reset storage</button>
      </section>
    </aside>
  );
}
