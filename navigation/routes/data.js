import { GATES } from '../../rules/gate';
import { DevicesScreen } from '../../views/data/DevicesScreen';
import { MyDataScreen } from '../../views/data/MyDataScreen';
import { PolicyScreen } from '../../views/data/PolicyScreen';

export const dataRoutes = [
  { name: 'Devices', component: DevicesScreen, path: 'devices', gates: GATES },
  { name: 'MyData', component: MyDataScreen, path: 'my-data', gates: GATES },
  { name: 'Policy', component: PolicyScreen, path: 'about/:page', gates: ['signedOut', ...GATES] },
];
