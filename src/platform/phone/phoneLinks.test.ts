import { Linking } from 'react-native';

import { phoneLinks } from './phoneLinks';

describe('phoneLinks', () => {
  it('opens the URL unchanged', async () => {
    await phoneLinks.openUrl('geo:0,0?q=38.5,-109.5(A%20%26%20B)');
    expect(Linking.openURL).toHaveBeenCalledWith('geo:0,0?q=38.5,-109.5(A%20%26%20B)');
  });

  it('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
    await expect(phoneLinks.openUrl('om://map')).rejects.toThrow('No Activity found');
  });

  it('opens the system settings', async () => {
    await phoneLinks.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
