import { readFile } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn() }));

// The picker library's JavaScript layer runs for real, above a mock of its native module.
const showPicker = jest.fn();
NativeModules.RNDocumentPicker = { pick: showPicker };
const { phoneDocumentPicker } = require('./phoneDocumentPicker');

function pickFile(bytes, overrides = {}) {
  readFile.mockReset().mockResolvedValue(bytes.toString('base64'));
  showPicker.mockResolvedValue([{ uri: 'content://1', name: 'trip.gpx', size: bytes.length, ...overrides }]);
  return phoneDocumentPicker.pickDocument();
}

describe('phoneDocumentPicker', () => {
  it('offers files of every type', async () => {
    await pickFile(Buffer.from('<gpx/>'));
    expect(showPicker).toHaveBeenLastCalledWith(expect.objectContaining({ type: ['public.item'] }));
  });

  it('reports the name and size without reading the file', async () => {
    await expect(pickFile(Buffer.from('<gpx/>'))).resolves.toMatchObject({ name: 'trip.gpx', sizeBytes: 6 });
    expect(readFile).not.toHaveBeenCalled();
  });

  it('measures a file whose provider reports no size', async () => {
    await expect(pickFile(Buffer.from('Cañon'), { size: null })).resolves.toMatchObject({ sizeBytes: 6 });
  });

  it.each([
    ['utf8', 'Cañon 100% %41 %u00e9 + 営地 \u{1F3D5}\r\n'],
    ['utf8', '\uFEFF<gpx/>'],
    ['latin1', 'Cañon del Río'],
  ])('decodes the %s text %j', async (encoding, text) => {
    const document = await pickFile(Buffer.from(text, encoding));
    await expect(document.readText()).resolves.toBe(text);
  });

  it.each([
    ['file:///tmp/Ca%C3%B1on%20trip.gpx', 'file:///tmp/Cañon trip.gpx'],
    ['content://documents/primary%3Atrip.gpx', 'content://documents/primary%3Atrip.gpx'],
  ])('reads %s from %s', async (uri, expectedLocation) => {
    await (await pickFile(Buffer.from('<gpx/>'), { uri })).readText();
    expect(readFile).toHaveBeenCalledWith(expectedLocation, 'base64');
  });

  it('resolves to null when the user cancels', async () => {
    showPicker.mockRejectedValue(Object.assign(new Error('canceled'), { code: 'OPERATION_CANCELED' }));
    await expect(phoneDocumentPicker.pickDocument()).resolves.toBeNull();
  });

  it('rejects on any other failure', async () => {
    showPicker.mockRejectedValue(Object.assign(new Error('no presenter'), { code: 'NULL_PRESENTER' }));
    await expect(phoneDocumentPicker.pickDocument()).rejects.toThrow('no presenter');
  });
});
