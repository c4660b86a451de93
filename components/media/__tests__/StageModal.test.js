import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { moveApp } from '../../../jest/device';
import { renderScreen } from '../../../jest/render';
import { StageModal } from '../StageModal';

test('it hides from the app switcher on iOS, where the system does not blank it', async () => {
  renderScreen(() => <StageModal title="Camera" onClose={jest.fn()} />);
  await moveApp('inactive');
  if (Platform.OS === 'ios') expect(screen.getByText('Camera')).not.toBeVisible();

  await moveApp('active');
  expect(screen.getByText('Camera')).toBeVisible();
});
