import { fireEvent, screen } from '@testing-library/react-native';

import { lightColors } from '@/theme/theme';
import { openTab, pressButton, renderApp } from '@test/renderApp';
import { seedStarter } from '@test/starterFactories';
import { createTestServices } from '@test/testServices';

function findParentView(element) {
  return element.parent.type === 'View' ? element.parent : findParentView(element.parent);
}

beforeEach(async () => {
  const services = createTestServices();
  await seedStarter(services, { feedIntervalHr: 12, fedAtHour: -13 });
  await renderApp({ services });
  await openTab('Starter');
});

it('check 9: shows a red overdue badge', () => {
  const badge = findParentView(screen.getByText('Overdue by 60 min'));
  expect(badge).toHaveStyle({ backgroundColor: lightColors.danger });
});

it('check 9: marks the feeding on the graph', async () => {
  await pressButton('Rye mother');
  fireEvent(screen.getByLabelText(/^Rise graph/), 'layout', {
    nativeEvent: { layout: { width: 314 } },
  });
  expect(screen.getAllByTestId('feeding-marker')).toHaveLength(1);
});
