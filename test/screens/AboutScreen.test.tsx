import { screen } from '@testing-library/react-native';

import { launchNativeApp, renderApp } from '../support/renderApp';

test.each([
  'Version 1.0.0',
  'Not for navigation',
  /OpenStreetMap contributors/,
  /GSHHG/,
  /GeoNames/,
  /Barlow/,
])('About shows %s', async (expectedText) => {
  await renderApp(await launchNativeApp(), 'About');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
