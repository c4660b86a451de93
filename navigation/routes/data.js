import { GATES } from '../../rules/gate';
import { DevicesScreen } from '../../views/data/DevicesScreen';
import { MyDataScreen } from '../../views/data/MyDataScreen';
import { PolicyScreen } from '../../views/data/PolicyScreen';

export const dataRoutes = [
  { name: 'Devices', getComponent: () => DevicesScreen, path: 'devices', gates: GATES },
  { name: 'MyData', getComponent: () => MyDataScreen, path: 'my-data', gates: GATES },
  { name: 'Policy', getComponent: () => PolicyScreen, path: 'about/:page', gates: ['signedOut', ...GATES] },
];
