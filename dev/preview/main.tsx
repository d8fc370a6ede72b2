import { App } from '@lunas/app';
import { createBrowserServices } from '../device/createBrowserServices';
import { renderRoot } from './renderRoot';

const MIN_WORKBENCH_WIDTH = 860;

// The workbench's phone frame loads this page again, at a phone's width.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  const { Workbench } = await import('../panel/Workbench');
  renderRoot(<Workbench />);
} else {
  renderRoot(<App services={createBrowserServices()} />);
}
