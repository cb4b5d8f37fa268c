import { parseSettings, serializeSettings } from './previewSettings';

describe('parseSettings', () => {
  it('reads each parameter', () => {
    expect(parseSettings('?connectivity=offline&photos=error&position=44.5,-110.25')).toMatchObject({
      connectivity: 'offline',
      photos: 'error',
      position: '44.5,-110.25',
    });
  });

  it.each([
    'connectivity=sometimes',
    'position=91,0',
    'position=0,181',
    'position=38.5',
    'position=Moab',
    'position=,',
  ])('replaces the invalid %s with its default and keeps the other parameters', (parameter) => {
    expect(parseSettings(`?${parameter}&planner=missing`)).toEqual(parseSettings('?planner=missing'));
  });
});

describe('serializeSettings', () => {
  it('omits default values', () => {
    expect(serializeSettings(parseSettings('?os=ios&location=denied'))).toBe('location=denied');
  });
});
