import type { JSX } from 'react';
import { Panel } from './Panel';

/** The app in a phone frame, with the panel beside it. */
export function Workbench(): JSX.Element {
  return (
    <div className="workbench">
      <iframe title="Lunas" src="/" allow="clipboard-write" />
      <Panel />
    </div>
  );
}
