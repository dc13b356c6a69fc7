import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export const secrets = {
  async get(key: string): Promise<string | null> {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  async set(key: string, value: string): Promise<void> {
    const stored = await setGenericPassword(key, value, {
      service: key,
      // Background sync runs while the phone is locked; no secret may leave it in a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain refused to store a secret.');
  },
  async remove(key: string): Promise<void> {
    await resetGenericPassword({ service: key });
  },
};
