import { Appearance } from 'react-native';

import { phoneAppearance } from './phoneAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the %s theme as the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  phoneAppearance.setTheme(theme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
