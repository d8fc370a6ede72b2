import { Panel } from '../panel/Panel';
import { renderRoot } from './renderRoot';

renderRoot(<Panel />);
