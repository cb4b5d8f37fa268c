import { render, screen } from '@testing-library/react-native';

import { LANDSCAPES } from '../../domain/site';
import { ThemeContext, themes } from '../../styles/theme';
import { LandscapeArt } from './LandscapeArt';

// react-native-svg parses transforms in JavaScript and logs those that the native view would lose.
describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  it.each(LANDSCAPES)('draws the %s with valid geometry', (landscape) => {
    const logError = jest.spyOn(console, 'error');
    render(
      <ThemeContext value={themes[scheme]}>
        <LandscapeArt landscape={landscape} />
      </ThemeContext>,
    );
    const paths = screen.root.findAll((node) => node.type === 'RNSVGPath').map((node) => node.props.d);
    expect(paths.length).toBeGreaterThan(0);
    expect(paths.filter((path) => !/^M[\d\s.MLHVQTAZmlhvqta-]+$/.test(path))).toEqual([]);
    expect(logError).not.toHaveBeenCalled();
  });
});
